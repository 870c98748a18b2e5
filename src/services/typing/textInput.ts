/**
 * Text that reaches the calculator from a keyboard or the clipboard. All that was typed in one go is
 * read again at each key, so typing and pasting cannot differ.
 */
import { catchRefusal, hasTooManyDigits, refused } from '@/services/numbers';
import { isDigit, KEY_FOR_SIGN, type KeyName } from '@/types/keys';
import { DECIMAL_MARKS, type Separator } from '@/types/settings';

import {
  applyEdit,
  applyKey,
  type CalculatorState,
  openDraft,
  questionOf,
  standingAnswer,
} from './calculatorState';
import { type Draft, inserted } from './draft';
import { type ParsedSum, parseTypedSum, type SumContext } from './reader/parseTypedSum';

type TextFormat = Pick<SumContext, 'separator' | 'uses24Hours'>;

interface TextInput extends TextFormat {
  readonly text: string;
  readonly pasted: boolean;
  /** The text goes in at this draft's cursor, in place of the `over` characters before it. */
  readonly start: Draft;
  readonly over: number;
  /** The answer that was showing. Text that starts with an operator carries on from it. */
  readonly fromAnswer?: Draft;
}

export interface TypedText extends TextInput {
  /** The sum as it stood once the text was read. */
  readonly draft: Draft;
  readonly hasProblem: boolean;
}

type Edit = (state: CalculatorState) => CalculatorState;

const textIn = ({ typed, draft }: CalculatorState): TypedText | undefined =>
  typed?.draft === draft ? typed : undefined;

const withoutText: Edit = (state) => ({ ...state, typed: undefined });

function read(input: TextInput, stage: SumContext['stage']): ParsedSum & { start: Draft } {
  const { text, separator, uses24Hours, pasted, over, fromAnswer } = input;
  const readAt = (start: Draft): ParsedSum & { start: Draft } => {
    const [before, after] = [
      start.text.slice(0, start.cursor - over),
      start.text.slice(start.cursor),
    ];
    return {
      ...parseTypedSum(text, { separator, uses24Hours, before, after, stage, pasted }),
      start,
    };
  };
  const onward = fromAnswer && readAt(fromAnswer);
  return onward && /^(?!\*\?)[-+*/^%)]/.test(onward.plain) ? onward : readAt(input.start);
}

function withText(
  state: CalculatorState,
  input: TextInput,
  stage: SumContext['stage']
): CalculatorState {
  const { plain, problem, start } = read(input, stage);
  const put = (reading: string): Draft => inserted(start, reading, input.over);

  function withOffers({ refusal, mends }: NonNullable<typeof problem>): CalculatorState['message'] {
    const tried = mends.map((mend) =>
      typeof mend === 'string' ? catchRefusal(() => questionOf(put(mend))) : mend
    );
    const offers = tried.filter((offer) => 'mode' in offer);
    // If no reading fits the sum's limits, that is the thing to say.
    return offers.length === 0 && tried[0] && 'refusal' in tried[0]
      ? tried[0]
      : refused(refusal, offers);
  }

  const keepsSum = problem ? input.pasted || plain === '' : plain === '' && state.answer;
  const next = keepsSum ? { ...state, message: null } : applyEdit(state, () => put(plain));
  const message = problem ? withOffers(problem) : next.message;
  return { ...next, message, typed: { ...input, draft: next.draft, hasProblem: message !== null } };
}

/** Typing that starts at the end of a number takes that number in, as it may go on with it. */
function startTyping(state: CalculatorState, format: TextFormat): TextInput {
  const start = openDraft(state);
  const figures = /(?<![\d.|~])[\d.|]*$/.exec(start.text.slice(0, start.cursor))?.[0] ?? '';
  const taken = figures === start.carried || hasTooManyDigits(figures) ? '' : figures;
  const text = taken.replace('.', DECIMAL_MARKS[format.separator]);
  const fromAnswer = standingAnswer(state);
  return { ...format, text, pasted: false, start, over: taken.length, fromAnswer };
}

/** Any other edit ends the typing, and so waits for its problem to be mended. */
export function afterTyping(state: CalculatorState, edit: Edit): CalculatorState {
  const input = textIn(state);
  if (!input || input.pasted) return edit(withoutText(state));
  const finished = withText(state, input, 'finished');
  return finished.message ? finished : edit(withoutText(finished));
}

function applyEqualsToText(state: CalculatorState, input: TextInput): CalculatorState {
  const finished = withText(state, input, 'beforeEquals');
  if (finished.message) return finished;
  const next = applyKey(withoutText(finished), 'equals', false);
  // The middle of an equation is part of the text, so that both sides are read together.
  const { text, cursor } = finished.draft;
  if (input.pasted || cursor < text.length || next.draft.text !== `${text}=`) return next;
  const joined = withText(next, { ...input, text: `${input.text}=` }, 'typing');
  return joined.draft.text === next.draft.text && !joined.message
    ? { ...joined, message: next.message }
    : next;
}

/** Takes back one typed character, or a whole paste that could not be read. */
function takeBack(state: CalculatorState, input: TextInput): CalculatorState {
  if (input.pasted) return { ...withoutText(state), message: null };
  const text = [...input.text].slice(0, -1).join('');
  const next = withText(state, { ...input, text }, 'typing');
  return text === '' ? withoutText(next) : next;
}

/** Takes all of the text back out of the sum, once it has gone to another screen. */
export function withdrawText(state: CalculatorState): CalculatorState {
  const input = textIn(state);
  return input ? takeBack(state, { ...input, text: '' }) : { ...state, message: null };
}

/** The key that typing has just stood for. The letters of a half-typed word stand for none. */
export function keyTypedBetween(
  before: CalculatorState,
  { draft }: CalculatorState
): KeyName | undefined {
  const last = draft.text === before.draft.text ? '' : draft.text.charAt(draft.cursor - 1);
  return isDigit(last) ? last : KEY_FOR_SIGN[last];
}

/** A key of the keypad, or the keyboard's key for it. */
export function applyPress(
  state: CalculatorState,
  key: KeyName,
  simpleKeypad: boolean
): CalculatorState {
  const press: Edit = (before) => applyKey(before, key, simpleKeypad);
  const input = textIn(state);
  if (!input || key === 'clear') return press(withoutText(state));
  if (key === 'equals') return applyEqualsToText(state, input);
  if (key !== 'delete' && key !== 'undo') return afterTyping(state, press);
  const takesBack = input.hasProblem || (key === 'delete' && !input.pasted);
  return takesBack ? takeBack(state, input) : press(withoutText(state));
}

export function applyTyped(
  state: CalculatorState,
  character: string,
  separator: Separator,
  uses24Hours: boolean = true
): CalculatorState {
  if (character === '=') {
    const next = applyPress(state, 'equals', false);
    const held = textIn(next);
    // `2x-3=` is a question until the other side is typed, so the sign is kept for that.
    if (!held || held.pasted || held.text.endsWith('=')) return next;
    return { ...next, typed: { ...held, text: `${held.text}=` } };
  }
  const sofar = textIn(state);
  // After an answer, the fraction key decides between a bar and ÷.
  if (state.answer && !sofar && 'f|'.includes(character)) return applyKey(state, 'fraction', false);
  const input = sofar && !sofar.pasted ? sofar : startTyping(state, { separator, uses24Hours });
  return withText(state, { ...input, text: input.text + character }, 'typing');
}

/** A paste that has a problem leaves the sum as it was. */
export function applyPaste(
  state: CalculatorState,
  text: string,
  separator: Separator,
  uses24Hours: boolean = true
): CalculatorState {
  return afterTyping(state, (before) =>
    text.trim() === ''
      ? { ...before, message: refused('typing.nothingToPaste') }
      : withText(
          before,
          { text, pasted: true, separator, uses24Hours, start: openDraft(before), over: 0 },
          'finished'
        )
  );
}

/** A sum as it is kept over a restart. Typing that is still in doubt is kept as text, not as a guess. */
export interface UnfinishedSum extends Omit<Draft, 'otherSide'> {
  readonly typed?: Pick<TextInput, 'text' | 'over'> & TextFormat;
}

export function unfinishedSum(state: CalculatorState): UnfinishedSum | null {
  const kept = ({ text, cursor, carried }: Draft): UnfinishedSum => ({ text, cursor, carried });
  const input = textIn(state);
  if (input && !input.pasted) {
    const { text, over, separator, uses24Hours } = input;
    const { problem, start } = read(input, 'finished');
    if (problem) return { ...kept(start), typed: { text, over, separator, uses24Hours } };
  }
  return state.answer || state.draft.text === '' ? null : kept(state.draft);
}

export function resumeSum(
  blank: CalculatorState,
  { typed, ...draft }: UnfinishedSum
): CalculatorState {
  const state = { ...blank, draft };
  return typed ? withText(state, { ...typed, pasted: false, start: draft }, 'finished') : state;
}
