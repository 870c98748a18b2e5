/** Dealing counters into equal groups. What is left stays in the pile, or is cut up and dealt too. */
import { dividedBy, isWhole, ONE } from '@/services/numbers';
import type { Described, SharingPicture } from '@/types/moves';

import {
  fact,
  isSame,
  isWholeUpTo,
  isZero,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  shownIn,
  whole,
} from '../builders';
import { answerMove, type Division, fractionMoves, leftOverMove, wholesAndLeft } from './ending';
import { onceAnswered, withFactAsNote } from './labels';

const MOST = { counters: 60, groups: 10, each: 12, pieces: 6 } as const;
/** Up to here, counters are large enough to cut and few enough to take in. */
export const FEW_COUNTERS = 30;
/** Halves, quarters and fifths, whose decimals are short. */
const DECIMAL_PIECES = [2n, 4n, 5n];
const EASY_DEALS = [10, 5, 2];

interface Dealing {
  readonly start: MovePlan;
  readonly rounds: readonly { readonly each: number; readonly move: MovePlan }[];
  readonly cutting?: { readonly cut: MovePlan; readonly give: MovePlan };
  readonly ending: readonly MovePlan[];
}

export function canBeDealt(division: Division): boolean {
  const { a, b, form } = division;
  const [each, left] = wholesAndLeft(division);
  if (!isWholeUpTo(a, MOST.counters) || !isWholeUpTo(b, MOST.groups)) return false;
  if (!isWholeUpTo(each, MOST.each)) return false;
  if (isZero(left) || form === 'leftOver') return true;
  if (!isWholeUpTo(a, FEW_COUNTERS)) return false;
  if (form === 'fraction') return isWholeUpTo(b, MOST.pieces);
  return form === 'exact' && DECIMAL_PIECES.includes(b.numerator) && !isSame(a, ONE);
}

export function countersAt(
  now: Moment,
  division: Division,
  { start, rounds, cutting, ending }: Dealing
): Described<SharingPicture> {
  const groups = Number(division.b.numerator);
  const counts = [Number(division.a.numerator)];
  for (const { each } of rounds) counts.push(counts[counts.length - 1] - each * groups);
  const pile = counts.map((count, at) => {
    const until = rounds[at]?.move ?? cutting?.give;
    if (at === 0) return now.marked(now.label(count, undefined, until), start);
    return onceAnswered(now, count, rounds[at - 1].move, until);
  });
  const [inPile] = shownIn(pile);
  return {
    kind: 'sharing',
    groups,
    pile,
    rounds: rounds.map(({ each, move }) => ({ ...now.item(move), each })),
    left: {
      ...now.marked(now.item(undefined, cutting?.give), ...ending),
      count: counts[rounds.length],
    },
    cutting: cutting && {
      cuts: now.item(cutting.cut, cutting.give),
      pieces: now.item(cutting.give),
    },
    answer: { state: now.reached(ending[0]) ? 'found' : 'absent' },
    says:
      inPile === undefined
        ? say('moves.dividing.share.saysGroups', { groups })
        : say('moves.dividing.share.says', { groups, pile: inPile }),
  };
}

/** No round deals a whole share at once: nobody could, without knowing the answer. */
function easyDeals(share: number, left: number = share): number[] {
  if (left === 0) return [];
  const first = EASY_DEALS.find((deal) => deal <= left && deal < share) ?? 1;
  return [first, ...easyDeals(share, left - first)];
}

function afterDealing(division: Division): Pick<Dealing, 'cutting' | 'ending'> {
  const { a, b, form } = division;
  const question = say('moves.dividing.share.askEach');
  if (form === 'leftOver') return { ending: [leftOverMove(division, question)] };
  const count = answerMove(division, say('moves.dividing.share.count'), question);
  if (isWhole(dividedBy(a, b))) return { ending: [count] };

  const [, left] = wholesAndLeft(division);
  const cut = { sentence: say('moves.dividing.share.cut', { b }) };
  const give = {
    sentence: say('moves.dividing.share.givePieces', { left, count: Number(left.numerator) }),
  };
  if (form === 'fraction') {
    const ending = fractionMoves(division, give.sentence);
    return { cutting: { cut, give: ending[0] }, ending };
  }
  const askPiece = say('moves.dividing.share.askPiece', { b });
  const askPieces = say('moves.dividing.share.askPieces');
  const pieces = fact(left, 'multiply', dividedBy(ONE, b));
  const cutting = {
    cut: withFactAsNote({ ...cut, question: askPiece, fact: fact(ONE, 'divide', b) }),
    give: isSame(left, ONE) ? give : withFactAsNote({ ...give, question: askPieces, fact: pieces }),
  };
  return { cutting, ending: [count] };
}

export function bySharing(division: Division): MethodPlan | undefined {
  if (!canBeDealt(division)) return undefined;
  const { a, b, asked } = division;
  const start: MovePlan = { sentence: say('moves.dividing.share.start', { a, b }), note: asked };
  const rounds = easyDeals(Number(a.numerator / b.numerator)).map((each, at) => ({
    each,
    move: withFactAsNote({
      sentence: say(at === 0 ? 'moves.dividing.share.give' : 'moves.dividing.share.giveMore', {
        each,
      }),
      question: say('moves.dividing.share.askUsed', { each }),
      fact: fact(b, 'multiply', whole(each)),
    }),
  }));
  const { cutting, ending } = afterDealing(division);
  const moves = [start, ...rounds.map(({ move }) => move), cutting?.cut, cutting?.give, ...ending];
  return planMethod('moves.dividing.name.share', [...new Set(moves)], (now) =>
    countersAt(now, division, { start, rounds, cutting, ending })
  );
}
