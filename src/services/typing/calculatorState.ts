/** The calculator as a value: each key, paste or mend gives the next one. */
import {
  asTerm,
  catchRefusal,
  isOperator,
  isPlainNumber,
  LIMITS,
  parseNumber,
  roundForDisplay,
  unsigned,
} from '@/services/numbers';
import { explainSum } from '@/services/sums';
import { isDigit, KEY_SIGNS, type KeyName } from '@/types/keys';
import type { Explained, Refused } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';
import type { Separator } from '@/types/settings';

import {
  deleted,
  type Draft,
  draftOf,
  inserted,
  withCharacter,
  withCursor,
  withOperator,
} from './draft';
import { parseTypedSum } from './parseTypedSum';

const UNDO_DEPTH = 500;

export interface CalculatorState {
  readonly draft: Draft;
  readonly answer: Explained | null;
  readonly message: Refused | null;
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
function applyEdit(calculator: CalculatorState, edit: () => Draft): CalculatorState {
  const draft = catchRefusal(edit);
  if ('refusal' in draft) return { ...calculator, message: draft };
  if (draft.text === calculator.draft.text && !calculator.answer)
    return { ...calculator, draft, message: null };
  const past = [
    ...calculator.past.slice(1 - UNDO_DEPTH),
    { draft: calculator.draft, answered: !!calculator.answer },
  ];
  return { draft, answer: null, message: null, past };
}

const withHint = (calculator: CalculatorState, key: KeyTaking): CalculatorState => ({
  ...calculator,
  message: { ok: false, refusal: phrase(key), mends: [] },
});

function withAnswer(calculator: CalculatorState): CalculatorState {
  const outcome = explainSum(questionOf(calculator.draft));
  return outcome.ok
    ? { ...calculator, answer: outcome, message: null }
    : { ...calculator, message: outcome };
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
function applyEquals(calculator: CalculatorState): CalculatorState {
  if (calculator.answer) return { ...calculator, message: null };
  const { text, carried } = calculator.draft;
  const lone = isPlainNumber(text);
  if (!text.includes('=') && (lone || /\?(.*[\d.)%])?$/.test(text))) {
    const next = applyEdit(calculator, () => inserted(draftOf(text, carried), '='));
    return next.message
      ? next
      : withHint(next, lone ? 'typing.otherSideOrEquals' : 'sum.otherSide');
  }
  const number = text.slice(0, -1);
  const loneTwice = text.endsWith('=') && isPlainNumber(number);
  return withAnswer(loneTwice ? { ...calculator, draft: draftOf(number, carried) } : calculator);
}

function applyUndo(calculator: CalculatorState): CalculatorState {
  const last = calculator.past[calculator.past.length - 1];
  if (!last) return { ...calculator, message: null };
  const restored = { ...BLANK_CALCULATOR, draft: last.draft, past: calculator.past.slice(0, -1) };
  return last.answered ? withAnswer(restored) : restored;
}

export function applyKey(
  calculator: CalculatorState,
  key: KeyName,
  simpleKeypad: boolean
): CalculatorState {
  const { draft, answer } = calculator;
  switch (key) {
    case 'equals':
      return applyEquals(calculator);
    case 'undo':
      return applyUndo(calculator);
    case 'clear':
      return applyEdit(calculator, () => BLANK_CALCULATOR.draft);
    case 'delete':
      return applyEdit(calculator, () => (answer ? withCursor(draft, Infinity) : deleted(draft)));
  }
  const character = isDigit(key) ? key : KEY_SIGNS[key];
  const carriesOn = isOperator(character) || key === 'percent' || key === 'fraction';
  const afterAnswer = answer && (carriesOn ? continueFromAnswer(answer) : BLANK_CALCULATOR.draft);
  const start = afterAnswer ?? draft;
  return applyEdit(calculator, () =>
    isOperator(character)
      ? withOperator(start, character, simpleKeypad)
      : withCharacter(start, character)
  );
}

export const applyCursorMove = (calculator: CalculatorState, cursor: number): CalculatorState => ({
  ...calculator,
  draft: withCursor(calculator.draft, cursor),
  answer: null,
});

export const applyMend = (
  calculator: CalculatorState,
  { text, carried }: SumQuestion
): CalculatorState => applyEdit(calculator, () => draftOf(text, carried));

export function applyPaste(
  calculator: CalculatorState,
  pasted: string,
  separator: Separator
): CalculatorState {
  const put = (text: string): CalculatorState =>
    applyEdit(calculator, () =>
      inserted(calculator.answer ? BLANK_CALCULATOR.draft : calculator.draft, text)
    );
  const parsed = parseTypedSum(pasted, separator);
  if (parsed.ok) return put(parsed.value);
  const mends = parsed.mends
    .map(put)
    .filter((next) => !next.message)
    .map((next) => questionOf(next.draft));
  return { ...calculator, message: { ...parsed, mends } };
}

/** A number from another screen joins a sum that is waiting for one, or else starts a new sum. */
export function insertAnswer(calculator: CalculatorState, answer: Explained): CalculatorState {
  const sent = continueFromAnswer(answer);
  const { text, carried } = calculator.draft;
  const joins = !calculator.answer && /[-+*/^(=]$/.test(text) && !(carried && sent.carried);
  const fits = text.length + sent.text.length <= LIMITS.sumLength;
  if (joins && fits)
    return applyEdit(calculator, () => draftOf(text + sent.text, carried ?? sent.carried));
  const next = applyEdit(calculator, () => sent);
  return calculator.answer || text === '' ? next : withHint(next, 'typing.undoRestores');
}
