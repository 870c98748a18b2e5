/** The calculator as a value: each key, paste or mend gives the next one. */
import {
  asTerm,
  catchRefusal,
  isOperator,
  isPlainNumber,
  LIMITS,
  parseNumber,
  refused,
  roundForDisplay,
  unsigned,
} from '@/services/numbers';
import { explainSum } from '@/services/sums';
import { isDigit, KEY_SIGNS, type KeyName } from '@/types/keys';
import type { Explained, Refused } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import {
  deleted,
  type Draft,
  draftOf,
  inserted,
  withCharacter,
  withCursor,
  withOperator,
} from './draft';
import type { TypedText } from './textInput';

const UNDO_DEPTH = 500;

export interface CalculatorState {
  readonly draft: Draft;
  readonly answer: Explained | null;
  readonly message: Refused | null;
  /** What was last typed on a keyboard or pasted. It lapses as soon as `draft` is replaced. */
  readonly typed?: TypedText;
  /** Oldest first. Answers are worked out again on undo, so that their steps are not kept. */
  readonly past: readonly { readonly draft: Draft; readonly answered: boolean }[];
}

export const BLANK_CALCULATOR: CalculatorState = {
  draft: draftOf(''),
  answer: null,
  message: null,
  past: [],
};

export const questionOf = ({ text, carried }: Draft): SumQuestion =>
  carried ? { mode: 'sum', text, carried } : { mode: 'sum', text };

/** Applies an edit, or keeps everything and says why not. */
export function applyEdit(state: CalculatorState, edit: () => Draft): CalculatorState {
  const draft = catchRefusal(edit);
  if ('refusal' in draft) return { ...state, message: draft };
  if (draft.text === state.draft.text && !state.answer) return { ...state, draft, message: null };
  const before = { draft: state.draft, answered: !!state.answer };
  const past = [...state.past, before].slice(-UNDO_DEPTH);
  return { draft, answer: null, message: null, past };
}

function withAnswer(state: CalculatorState): CalculatorState {
  const outcome = explainSum(questionOf(state.draft));
  return outcome.ok ? { ...state, answer: outcome, message: null } : { ...state, message: outcome };
}

function continueFromAnswer({ result, inFractions }: Explained): Draft {
  const size = unsigned(parseNumber(result));
  const shown = inFractions ? size : roundForDisplay(size);
  const typable = !shown.approximate && size.plain.length <= LIMITS.typedDigits;
  return draftOf(asTerm(result), typable ? undefined : size.plain);
}

/**
 * "=" either works the sum out or types the middle of an equation. It types after a finished side
 * that holds a "?" (`3+?`), and after a lone number, which may be the start of `5=3+?`.
 * Pressed again after that number, it takes the sign back and works the number out: 2/4 gives ½.
 */
function applyEquals(state: CalculatorState): CalculatorState {
  if (state.answer) return { ...state, message: null };
  const { text, carried } = state.draft;
  const lone = isPlainNumber(text);
  if (!text.includes('=') && (lone || /\?(.*[\d.)%])?$/.test(text))) {
    const next = applyEdit(state, () => inserted(draftOf(text, carried), '='));
    const hint = refused(lone ? 'typing.otherSideOrEquals' : 'sum.otherSide');
    return { ...next, message: next.message ?? hint };
  }
  const number = text.slice(0, -1);
  const loneTwice = text.endsWith('=') && isPlainNumber(number);
  return withAnswer(loneTwice ? { ...state, draft: draftOf(number, carried) } : state);
}

function applyUndo(state: CalculatorState): CalculatorState {
  const last = state.past[state.past.length - 1];
  if (!last) return { ...state, message: null };
  const restored = { ...BLANK_CALCULATOR, draft: last.draft, past: state.past.slice(0, -1) };
  return last.answered ? withAnswer(restored) : restored;
}

export function applyKey(
  state: CalculatorState,
  key: KeyName,
  simpleKeypad: boolean
): CalculatorState {
  const { draft, answer } = state;
  switch (key) {
    case 'equals':
      return applyEquals(state);
    case 'undo':
      return applyUndo(state);
    case 'clear':
      return applyEdit(state, () => BLANK_CALCULATOR.draft);
    case 'delete':
      return applyEdit(state, () => (answer ? withCursor(draft, Infinity) : deleted(draft)));
  }
  const character = isDigit(key) ? key : KEY_SIGNS[key];
  const carriesOn = isOperator(character) || key === 'percent' || key === 'fraction';
  const afterAnswer = answer && (carriesOn ? continueFromAnswer(answer) : BLANK_CALCULATOR.draft);
  const start = afterAnswer ?? draft;
  return applyEdit(state, () =>
    isOperator(character)
      ? withOperator(start, character, simpleKeypad)
      : withCharacter(start, character)
  );
}

export const applyCursorMove = (state: CalculatorState, cursor: number): CalculatorState => ({
  ...state,
  draft: withCursor(state.draft, cursor),
  answer: null,
});

export const applyMend = (state: CalculatorState, mend: SumQuestion): CalculatorState =>
  applyEdit(state, () => draftOf(mend.text, mend.carried));

/** A number from another screen joins a sum that is waiting for one, or else starts a new sum. */
export function insertAnswer(state: CalculatorState, answer: Explained): CalculatorState {
  const sent = continueFromAnswer(answer);
  const { text, carried } = state.draft;
  const joins = !state.answer && /[-+*/^(=]$/.test(text) && !(carried && sent.carried);
  const fits = text.length + sent.text.length <= LIMITS.sumLength;
  if (joins && fits)
    return applyEdit(state, () => draftOf(text + sent.text, carried ?? sent.carried));
  const next = applyEdit(state, () => sent);
  return state.answer || text === '' ? next : { ...next, message: refused('typing.undoRestores') };
}
