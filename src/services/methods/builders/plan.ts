/** A method before its pictures are made. Plans are cheap to compare, and one can wrap another. */
import type { AnyPicture, Described, Method, Move, MovePicture, Turn } from '@/types/moves';
import type { KeyTaking } from '@/types/phrase';

import { withoutEmpty } from './amounts';
import { foundBy, type Moment, momentOf, type MovePlan } from './moment';

export interface MethodPlan<Picture = AnyPicture> {
  readonly name: KeyTaking;
  readonly result: string;
  readonly moves: readonly MovePlan[];
  /** Gives the same items for every moment, so that nothing shifts from move to move. */
  readonly draw: (now: Moment) => Described<Picture>;
  /** Takes its place where schools write the sum on one line, and work it in another order. */
  readonly oneLine?: MethodPlan;
}

type OptionalMoves = readonly (MovePlan | false | undefined)[];

/** Its result is what its last fact comes to. */
export function planMethod<Picture extends AnyPicture>(
  name: KeyTaking,
  all: OptionalMoves,
  draw: (now: Moment) => Described<Picture>
): MethodPlan<Picture> {
  const moves = withoutEmpty(...all);
  const [result] = moves.flatMap(({ fact, finds }) => fact?.result ?? finds ?? []).slice(-1);
  return { name, result, moves, draw };
}

/** More moves around a method. Its drawing waits through them, so each needs a `note`. */
export const wrapMethod = (
  before: OptionalMoves,
  { name, moves, draw, oneLine }: MethodPlan,
  after: OptionalMoves = []
): MethodPlan => ({
  ...planMethod(name, [...before, ...moves, ...after], draw),
  oneLine: oneLine && wrapMethod(before, oneLine, after),
});

function pictureAt({ moves, draw }: MethodPlan, current: MovePlan, asking: boolean): MovePicture {
  const now = momentOf(moves, current, asking);
  const noted = moves.flatMap((move) => (move.note ? { move, note: move.note } : []));
  const notes = noted.map(({ move, note }, at) => {
    const until = noted[at + 1]?.move;
    return typeof note === 'function' ? now.found(move, note, until) : now.label(note, move, until);
  });
  return { ...draw(now), notes };
}

/** Most pictures are never looked at, so each is made when it is first read. */
function withPicture<Words>(words: Words, draw: () => MovePicture): Words & Pick<Move, 'picture'> {
  let picture: MovePicture | undefined;
  const lazy = {
    get picture(): MovePicture {
      return (picture ??= draw());
    },
  };
  // Babel's version of a spread would read the picture at once.
  return Object.assign(lazy, words);
}

function buildTurn(plan: MethodPlan, move: MovePlan): Turn | undefined {
  const { fact, question } = move;
  const answer = foundBy(move);
  if (!question || answer === undefined) return undefined;
  const words = { sentence: question, fact: fact?.asked, answer, calculation: fact?.calculation };
  return withPicture(words, () => pictureAt(plan, move, true));
}

function buildMove(plan: MethodPlan, move: MovePlan): Move {
  const turn = buildTurn(plan, move);
  const words = { sentence: move.sentence, fact: move.fact?.plain, ...(turn && { turn }) };
  return withPicture(words, () => pictureAt(plan, move, false));
}

export function buildMethod(plan: MethodPlan): Method {
  const { name, result, moves } = plan;
  return { name, result, moves: moves.map((move) => buildMove(plan, move)) };
}
