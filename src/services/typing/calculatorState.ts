/** The calculator as a value: each key, paste or mend gives the next one. */
import {
  asTerm,
  catchRefusal,
  GAP,
  isCount,
  isOperator,
  isPlainNumber,
  LIMITS,
  parseNumber,
  parseNumeral,
  refused,
  ROOT,
  roundForDisplay,
  tokenise,
  unsigned,
  withSecondPlace,
} from '@/services/numbers';
import { explainSum, gapFault } from '@/services/sums';
import { isDigit, KEY_SIGNS, type KeyName } from '@/types/keys';
import type { AnswerForm, Explained, Refused } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import {
  deleted,
  type Draft,
  draftOf,
  endsInValue,
  inserted,
  isAfterPartingGap,
  isTypable,
  replacedBy,
  withCharacter,
  withCursor,
  withOperator,
  withoutSpareGaps,
} from './draft';
import type { TimeQuestion } from './reader/timeSums';
import type { TypedText } from './textInput';

const UNDO_DEPTH = 500;
const GAP_AT_END = new RegExp(`${GAP}$`);

export interface CalculatorState {
  readonly draft: Draft;
  readonly answer: Explained | null;
  /** The form that was chosen for this answer. */
  readonly form?: AnswerForm;
  readonly message: Refused<SumQuestion | TimeQuestion> | null;
  /** Says what a key did instead of its usual job. It lasts for the next number and its answer. */
  readonly note?: Phrase;
  /** What was last typed on a keyboard or pasted. It lapses as soon as `draft` is replaced. */
  readonly typed?: TypedText;
  /**
   * A sum that ends in an answer, which √ went over or another screen sent, and that sum without it.
   * It too lapses as soon as `draft` is replaced.
   */
  readonly endsInAnswer?: {
    readonly draft: Draft;
    readonly without: Draft;
    readonly wasSent?: boolean;
  };
  /** Oldest first. Answers are worked out again on undo, so that their steps are not kept. */
  readonly past: readonly {
    readonly draft: Draft;
    readonly answered: boolean;
    readonly form?: AnswerForm;
  }[];
}

export const BLANK_CALCULATOR: CalculatorState = {
  draft: draftOf(''),
  answer: null,
  message: null,
  past: [],
};

export const questionOf = ({ text, carried }: Draft): SumQuestion =>
  carried ? { mode: 'sum', text, carried } : { mode: 'sum', text };

const remembered = ({ past, draft, answer, form }: CalculatorState): CalculatorState['past'] =>
  [...past, { draft, answered: !!answer, form }].slice(-UNDO_DEPTH);

/** Applies an edit, or keeps everything and says why not. */
export function applyEdit(state: CalculatorState, edit: () => Draft): CalculatorState {
  const draft = catchRefusal(edit);
  if ('refusal' in draft) return { ...state, message: draft };
  if (draft.text === state.draft.text && !state.answer) return { ...state, draft, message: null };
  return { draft, answer: null, message: null, past: remembered(state) };
}

/** Works the sum out. If a gap stops that, the cursor goes there, ready for the sign. */
function withAnswer(state: CalculatorState): CalculatorState {
  const draft = withoutSpareGaps(state.draft);
  const outcome = explainSum(questionOf(draft));
  if (outcome.ok) return { ...state, draft, answer: outcome, message: null };
  const gap = draft.text.indexOf(GAP);
  return { ...state, draft: gap < 0 ? draft : withCursor(draft, gap + 1), message: outcome };
}

export function continueFromAnswer({ result, inFractions, twoPlaces }: Explained): Draft {
  const exact = withSecondPlace(result, twoPlaces);
  const size = unsigned(parseNumber(exact));
  const shown = inFractions ? size : roundForDisplay(size);
  const typable = !shown.approximate && size.plain.length <= LIMITS.typedDigits;
  return draftOf(asTerm(exact), typable ? undefined : size.plain);
}

const beforeAnswer = ({ draft, endsInAnswer }: CalculatorState): Draft | undefined =>
  draft === endsInAnswer?.draft ? endsInAnswer.without : undefined;

/** What a sign carries on from and a number replaces: an answer, alone or at the end of a sum. */
export function standingAnswer(state: CalculatorState): Draft | undefined {
  if (state.answer) return continueFromAnswer(state.answer);
  return beforeAnswer(state) && state.draft;
}

/** What is typed on next: the sum so far or, after an answer, a new one. */
export function openDraft(state: CalculatorState): Draft {
  const { draft, answer } = state;
  // After the answer 5, the keys √ 1 6 mean √16 and never √516.
  if (!answer) return beforeAnswer(state) ?? draft;
  const otherSide = answer.kind === 'arithmetic' ? continueFromAnswer(answer) : undefined;
  return { ...BLANK_CALCULATOR.draft, otherSide };
}

/** `? + 5 = 12`, where `? + 5` was typed straight after `8 + 4 =`. */
export function otherSideOffer({ text, carried, otherSide }: Draft): SumQuestion | null {
  const side = text.replace(/=$/, '');
  if (!otherSide || carried || !side.includes('?') || side.includes('=') || !endsInValue(side))
    return null;
  const equation = draftOf(`${side}=${otherSide.text}`, otherSide.carried);
  return isTypable(equation) && !side.includes(GAP) ? questionOf(equation) : null;
}

/**
 * "=" either works the sum out or types the middle of an equation. It types, at the cursor, in a sum
 * that holds a "?" (`3+?`), and after a lone number, which may be the start of `5=3+?`.
 * Pressed again after that number, it takes the sign back and works the number out: 2/4 gives ½.
 */
function applyEquals(state: CalculatorState): CalculatorState {
  if (state.answer) return { ...state, message: null };
  const { draft } = state;
  const { text, cursor, carried } = draft;
  const needsSign = text.includes('?') && !text.includes('=');
  if (
    needsSign &&
    cursor < text.length &&
    endsInValue(text.slice(0, cursor).replace(GAP_AT_END, ''))
  )
    return applyEdit(state, () => inserted(draft, '='));

  const lone = isPlainNumber(text);
  if (lone || (needsSign && endsInValue(text))) {
    const next = applyEdit(state, () => inserted(withCursor(draft, Infinity), '='));
    const offer = otherSideOffer(next.draft);
    const hint = refused(lone ? 'typing.otherSideOrEquals' : 'sum.otherSide', offer ? [offer] : []);
    return { ...next, message: next.message ?? hint };
  }
  const number = text.slice(0, -1);
  const loneTwice = text.endsWith('=') && isPlainNumber(number);
  const next = withAnswer(loneTwice ? { ...state, draft: draftOf(number, carried) } : state);
  if (!next.message || next.draft.text !== text) return { ...next, past: remembered(state) };
  const offer = text.endsWith('=') && next.message.mends.length === 0 && otherSideOffer(draft);
  return offer ? { ...next, message: { ...next.message, mends: [offer] } } : next;
}

/** Delete steps over a gap between two numbers. Joining them takes a tap on the offer. */
function stepOverGap(state: CalculatorState): CalculatorState {
  const { draft } = state;
  const tokens = tokenise(draft.text);
  const textRange = { start: draft.cursor - 1, end: draft.cursor };
  const at = tokens.findIndex(({ start }) => start === textRange.start);
  const joined = catchRefusal(() => deleted(draft));
  const mends = 'refusal' in joined ? [] : [questionOf(joined)];
  const refusal = { ...gapFault(tokens, at, draft.carried), textRange };
  return { ...state, draft: withCursor(draft, textRange.start), message: refused(refusal, mends) };
}

function applyDelete(state: CalculatorState): CalculatorState {
  const { draft, answer } = state;
  // Someone who expects the last digit to go would type on after it, so this says that it has not.
  if (answer)
    return {
      ...applyEdit(state, () => withCursor(draft, Infinity)),
      message: refused('typing.reopened'),
    };
  return isAfterPartingGap(draft) ? stepOverGap(state) : applyEdit(state, () => deleted(draft));
}

const withNote = (state: CalculatorState, note?: Phrase): CalculatorState =>
  state.message || !note ? state : { ...state, note };

function applyOperatorKey(state: CalculatorState, sign: string, simple: boolean): CalculatorState {
  const start = state.answer ? continueFromAnswer(state.answer) : state.draft;
  const [old] = replacedBy(start, sign, simple).replace(sign, '');
  const next = applyEdit(state, () => withOperator(start, sign, simple));
  return old ? withNote(next, phrase('typing.signReplaced', { old, sign })) : next;
}

function withRootOver(state: CalculatorState, answer: Draft): CalculatorState {
  const front = openDraft(state);
  const next = applyEdit(state, () =>
    withCursor(inserted(withCursor(answer, front.text.length), ROOT), Infinity)
  );
  if (next.message) return next;
  const endsInAnswer = { draft: next.draft, without: draftOf(front.text + ROOT, front.carried) };
  return withNote({ ...next, endsInAnswer }, phrase('typing.rootOfAnswer'));
}

function applyCharacter(state: CalculatorState, character: string): CalculatorState {
  const answer = standingAnswer(state);
  if (answer && character === ROOT) return withRootOver(state, answer);
  const carriesOn = answer && '%|)'.includes(character);
  const start = carriesOn ? answer : openDraft(state);
  // Only a whole number can be a fraction's top. After ½, another bar would make a mixed number.
  if (carriesOn && character === '|' && (start.carried || !isCount(parseNumeral(start.text))))
    return withNote(applyOperatorKey(state, '/', false), phrase('typing.barDivides'));
  const next = applyEdit(state, () => withCharacter(start, character));
  if (!answer) return withNote(next, state.note);
  const dropsSent = !carriesOn && state.endsInAnswer?.wasSent && !state.answer;
  return dropsSent ? { ...next, message: next.message ?? refused('typing.sentReplaced') } : next;
}

function applyUndo(state: CalculatorState): CalculatorState {
  const last = state.past[state.past.length - 1];
  if (!last) return { ...state, message: null };
  const restored = {
    ...BLANK_CALCULATOR,
    draft: last.draft,
    form: last.form,
    past: state.past.slice(0, -1),
  };
  return last.answered ? withAnswer(restored) : restored;
}

export function applyKey(
  state: CalculatorState,
  key: KeyName,
  simpleKeypad: boolean
): CalculatorState {
  switch (key) {
    case 'equals':
      return applyEquals(state);
    case 'undo':
      return applyUndo(state);
    case 'clear':
      return applyEdit(state, () => BLANK_CALCULATOR.draft);
    case 'delete':
      return applyDelete(state);
  }
  const character = isDigit(key) ? key : KEY_SIGNS[key];
  return isOperator(character)
    ? applyOperatorKey(state, character, simpleKeypad)
    : applyCharacter(state, character);
}

/** A message stays while the cursor moves, as it marks the place to mend. */
export function applyCursorMove(state: CalculatorState, cursor: number): CalculatorState {
  const moved = withCursor(state.draft, cursor);
  const draft = withoutSpareGaps(moved, moved.cursor);
  const onlyMoves = !state.answer && draft.text === moved.text;
  return onlyMoves ? { ...state, draft } : applyEdit(state, () => draft);
}

export const applyMend = (state: CalculatorState, mend: SumQuestion): CalculatorState =>
  applyEdit(state, () => draftOf(mend.text, mend.carried));

/** A number from another screen joins a sum that is waiting for one, or else starts a new sum. */
export function insertAnswer(state: CalculatorState, answer: Explained): CalculatorState {
  const sent = continueFromAnswer(answer);
  const { text, carried } = state.draft;
  const joins = !state.answer && /[-+*/^r(=]$/.test(text) && !(carried && sent.carried);
  const fits = text.length + sent.text.length <= LIMITS.sumLength;
  const without = joins && fits ? draftOf(text, carried) : BLANK_CALCULATOR.draft;
  const draft = draftOf(without.text + sent.text, without.carried ?? sent.carried);
  const next = {
    ...applyEdit(state, () => draft),
    endsInAnswer: { draft, without, wasSent: true },
  };
  const isLost = !state.answer && text !== without.text;
  return isLost ? { ...next, message: refused('typing.undoRestores') } : next;
}
