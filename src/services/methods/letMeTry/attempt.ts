/** "Let me try" as a value: each key gives the next one. It keeps no count of tries. */
import { isPlainNumber, isWhole, parseNumber } from '@/services/numbers';
import { type FieldKey, isDigit, KEY_SIGNS, type KeypadKind } from '@/types/keys';
import type { Method, Move, Turn } from '@/types/moves';
import type { Explained, Step } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { ChosenMethods } from '@/types/settings';

import { methodToOpen } from '../chosenMethod';
import { hintAbout } from './slips';
import { type AnyTurn, keepsMinus, stepTurn } from './stepTurn';

interface Source {
  readonly answer: Explained;
  readonly methodsOf: (step: Step) => readonly Method[];
}

interface Position extends Source {
  readonly step: Step;
  /** Empty, with no `method`, until the step's moves are opened. */
  readonly methods: readonly Method[];
  readonly method?: Method;
  readonly at: number;
}

export interface Attempt extends Position {
  readonly stage: 'asking' | 'right' | 'shown';
  /** In plain form, and perhaps half typed. */
  readonly typed: string;
  /** Until a digit follows a check: the sign that has been typed for the next try. */
  readonly nextSign?: string;
  readonly hint?: Phrase;
}

const HALF_TYPED = /^-?(\d*(\.\d*)?|(\d+\|){1,2}\d*)%?$/;
const LONGEST_TYPED = 30;

const turnAt = ({ turn }: Move): Turn | undefined =>
  turn && isPlainNumber(turn.answer) ? turn : undefined;

export const hasTurns = ({ moves }: Method): boolean => moves.some(turnAt);

const turnOf = ({ answer, step, method, at }: Position): AnyTurn | undefined =>
  method ? turnAt(method.moves[at]) : stepTurn(step, answer);

/** What the learner is being asked, if anything. */
export const openTurn = (attempt: Attempt): AnyTurn | undefined =>
  attempt.stage === 'asking' ? turnOf(attempt) : undefined;

const arriveAt = (position: Position): Attempt => ({
  ...position,
  stage: turnOf(position) ? 'asking' : 'shown',
  typed: '',
  nextSign: undefined,
  hint: undefined,
});

const lastMove = ({ method }: Position): number => (method ? method.moves.length - 1 : 0);

export const withoutMoves = (position: Source & Pick<Position, 'step'>): Attempt =>
  arriveAt({ ...position, methods: [], method: undefined, at: 0 });

/**
 * The first move only sets the sum out, which a question, or the reason for one, does as well.
 * It stays where it has a note, such as the rule for signs, that the next move does not explain.
 */
function openingMove({ moves }: Method): number {
  const firstAsked = moves.findIndex(turnAt);
  const hasNote = moves[0].picture.notes.some(({ value }) => value);
  return firstAsked === 1 || (firstAsked === 2 && !hasNote) ? 1 : 0;
}

export function withMoves(attempt: Attempt, chosen: ChosenMethods): Attempt {
  const methods = attempt.methodsOf(attempt.step);
  const method = methodToOpen(attempt.step, methods, chosen);
  return arriveAt({ ...attempt, methods, method, at: method ? openingMove(method) : 0 });
}

/** One of several steps is asked whole, unless its moves are wanted or it has no number to ask for. */
export function attemptAt(
  source: Source,
  index: number,
  chosen: ChosenMethods,
  wantsMoves: boolean = source.answer.steps.length === 1
): Attempt {
  const whole = withoutMoves({ ...source, step: source.answer.steps[index] });
  if (!wantsMoves && openTurn(whole)) return whole;
  const opened = withMoves(whole, chosen);
  return opened.method && hasTurns(opened.method) ? opened : whole;
}

/** The moves find only the marked part, so a turn at the whole step follows them. */
const movesEndShort = ({ method, step }: Position): boolean => Boolean(method) && keepsMinus(step);

export const isFinished = (attempt: Attempt): boolean =>
  attempt.stage !== 'asking' &&
  attempt.at === lastMove(attempt) &&
  !movesEndShort(attempt) &&
  attempt.step === attempt.answer.steps.at(-1);

function edited(typed: string, key: FieldKey): string {
  if (key === 'delete') return typed.slice(0, -1);
  if (key === 'minus') return typed.startsWith('-') ? typed.slice(1) : `-${typed}`;
  return key === 'colon' ? typed : typed + (isDigit(key) ? key : KEY_SIGNS[key]);
}

/** After a miss, a digit begins the next try, unless it is one that the number lacked: 80 for 800. */
function typedBefore(key: FieldKey, { nextSign, typed }: Attempt, turn: AnyTurn): string {
  if (nextSign === undefined || !isDigit(key) || !isPlainNumber(typed)) return typed;
  if (turn.answer.startsWith(nextSign + key)) return nextSign;
  const goesOn = turn.answer.startsWith(typed + key) || hintAbout(typed + key, turn) === null;
  return goesOn ? typed : nextSign;
}

export function afterKey(attempt: Attempt, key: FieldKey): Attempt {
  if (isFinished(attempt)) return attempt;
  const turn = openTurn(attempt);
  if (!turn) return { ...attempt, hint: phrase('letMeTry.hint.goOn') };
  const typed = edited(typedBefore(key, attempt, turn), key);
  if (!HALF_TYPED.test(typed) || typed.length > LONGEST_TYPED) return attempt;
  // Minus may mend the last try's sign, or begin the next try.
  const { nextSign } = attempt;
  const waits = key === 'minus' && nextSign !== undefined;
  return { ...attempt, typed, nextSign: waits ? edited(nextSign, key) : undefined };
}

/** Checks the number that is being asked for, or else goes on to the next move or step. */
export function afterEnter(attempt: Attempt, chosen: ChosenMethods): Attempt {
  const turn = openTurn(attempt);
  if (turn) {
    const hint = hintAbout(attempt.typed, turn) ?? undefined;
    return { ...attempt, hint, nextSign: '', stage: hint ? 'asking' : 'right' };
  }
  if (isFinished(attempt)) return attempt;
  if (attempt.at < lastMove(attempt)) return arriveAt({ ...attempt, at: attempt.at + 1 });
  return movesEndShort(attempt)
    ? withoutMoves(attempt)
    : attemptAt(attempt, attempt.step.index + 1, chosen);
}

export const afterShowMe = (attempt: Attempt, chosen: ChosenMethods): Attempt =>
  attempt.stage === 'asking'
    ? { ...attempt, stage: 'shown', hint: undefined }
    : afterEnter(attempt, chosen);

export function afterShowAnswer(attempt: Attempt): Attempt {
  const { answer } = attempt;
  const step = answer.steps[answer.steps.length - 1];
  const last =
    step === attempt.step && !movesEndShort(attempt) ? attempt : withoutMoves({ ...attempt, step });
  return { ...last, at: lastMove(last), stage: 'shown', hint: undefined };
}

/** One keypad serves all of a method, so that no key moves between its turns. */
export function keypadFor({ answer, step, method }: Attempt): KeypadKind {
  const numbers = [stepTurn(step, answer), ...(method?.moves.map(turnAt) ?? [])].flatMap((turn) =>
    turn ? parseNumber(turn.answer) : []
  );
  // Without a minus key, (−3)² would give its sign away.
  const mayBeNegative = step.operands.some((operand) => operand.startsWith('-'));
  if (mayBeNegative || numbers.some(({ negative, percent }) => negative || percent))
    return 'signed';
  return numbers.every(({ value, fraction }) => isWhole(value) && !fraction) ? 'whole' : 'fraction';
}
