/** A square root as the side of a square, and any other root as equal numbers that multiply. */
import {
  asDecimal,
  asTerm,
  asWorking,
  exactText,
  floorTo,
  fractionText,
  isWhole,
  lastPlace,
  leadingPlace,
  ONE,
  parseNumber,
  plus,
  type Rational,
  repeated,
  ROOT,
  shareOf,
  times,
  unitOf,
  type WrittenNumber,
} from '@/services/numbers';
import { workOut } from '@/services/sums';
import type { SquareOfSide } from '@/types/moves';

import {
  equation,
  fact,
  isSame,
  isWholeUpTo,
  isZero,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  whole,
  withoutEmpty,
  writtenWorking,
} from '../builders';
import { notedFact, significand, withFound } from './shared';

const MOST_TILES = 15;

const tilesAlong = (side: Rational): number | undefined =>
  isWholeUpTo(side, MOST_TILES) ? Number(side.numerator) : undefined;

const rootOf = ({ plain }: WrittenNumber, degree: number): WrittenNumber =>
  parseNumber(workOut({ mode: 'sum', text: `(${plain})^(1/${degree})` }).result);

interface Bounds {
  readonly sides: readonly Rational[];
  readonly tries: readonly MovePlan[];
  readonly between: MovePlan;
}

/** Tries the round numbers on each side of a root. */
function boundsOf({ value, approximate }: WrittenNumber, degree: number): Bounds {
  const place = approximate ? Math.min(0, leadingPlace(value)) : lastPlace(value) + 1;
  const low = floorTo(value, place);
  const high = plus(low, unitOf(place));
  const tries = [low, high].map((side): MovePlan => ({
    sentence: say(`moves.multiplying.root.${side === low ? 'tooSmall' : 'tooBig'}`, { side }),
    question: say('moves.multiplying.root.askTry', { side }),
    fact:
      degree === 2
        ? fact(side, 'multiply', side)
        : equation(`${exactText(side)}^${degree}`, exactText(repeated(side, degree).reduce(times))),
  }));
  const between = { sentence: say('moves.multiplying.root.between', { low, high }) };
  return { sides: [low, high], tries, between };
}

const triedSquares = ({ sides, tries, between }: Bounds, now: Moment): SquareOfSide[] =>
  tries.map((tried, at) => ({
    ...now.item(tried),
    share: shareOf(sides[at], sides[1]),
    tiles: tilesAlong(sides[at]),
    area: now.found(tried),
    side: now.marked(now.label(sides[at], tried), between),
  }));

/** Nobody could be asked for these digits, so the move only shows them. */
const closeIn = (asked: string, result: string): MovePlan => ({
  sentence: say('moves.multiplying.root.closeIn', { result }),
  note: `${asked}=${result}`,
});

/** The roots of a fraction's top and bottom, or √49 on the way to √0.49. */
function easierRoots(side: Rational, asFraction: boolean): MovePlan[] {
  const toward = (easy: Rational, key: 'top' | 'bottom' | 'easier'): MovePlan => ({
    sentence: say(`moves.multiplying.root.${key}`),
    question: say('moves.multiplying.root.ask', { area: times(easy, easy) }),
    ...notedFact(ROOT + exactText(times(easy, easy)), exactText(easy)),
  });
  if (asFraction) {
    const top = toward(whole(side.numerator), 'top');
    const bottom = toward(whole(side.denominator), 'bottom');
    const note: MovePlan['note'] = (found) => ({
      list: [top.fact?.plain ?? '', `${ROOT}${side.denominator ** 2n}=${found}`],
      joiner: ',',
    });
    return [top, { ...bottom, note }];
  }
  const easy = significand(side);
  const helps = tilesAlong(side) === undefined && tilesAlong(easy) && !isSame(easy, ONE);
  return helps ? [toward(easy, 'easier')] : [];
}

export function squareRoot(number: WrittenNumber): MethodPlan {
  const root = rootOf(number, 2);
  const asked = ROOT + number.plain;
  const { value } = number;
  const asFraction = number.fraction !== null && !root.approximate && !isWhole(value);
  const area = asFraction ? `${value.numerator}|${value.denominator}` : asDecimal(exactText(value));
  const exact = (asFraction ? fractionText : exactText)(root.value);
  const result = root.approximate ? asWorking(root.plain, false) : exact;
  const isSeen =
    !root.approximate && (asFraction || tilesAlong(significand(root.value)) !== undefined);
  const bounds = isSeen ? undefined : boundsOf(root, 2);
  const tiles = isSeen ? tilesAlong(root.value) : undefined;

  const start = { sentence: say('moves.multiplying.root.start', { area: number }), note: asked };
  const rewrite =
    area === number.plain
      ? undefined
      : {
          sentence: say('moves.multiplying.root.rewrite', { area }),
          note: `${number.plain}=${area}`,
        };
  const count = tiles ? { sentence: say('moves.multiplying.root.count') } : undefined;
  const toward = bounds ? [...bounds.tries, bounds.between] : easierRoots(root.value, asFraction);
  // An easier root stays in view while it is put to use.
  const keepsNote = !bounds && !rewrite && toward.length > 0;
  const last: MovePlan = root.approximate
    ? closeIn(asked, result)
    : {
        sentence: say('moves.multiplying.root.fits', { product: `${result}*${result}=${area}` }),
        question: say('moves.multiplying.root.ask', { area }),
        ...notedFact(asked, result),
        ...(keepsNote && { note: undefined }),
      };

  const draw: MethodPlan['draw'] = (now) => {
    const side = now.derived(result, last);
    if (isZero(value)) return writtenWorking([now.found(last, (none) => `${none}*${none}=0`)]);
    const longest = bounds?.sides[1] ?? root.value;
    const [smaller, larger] = bounds ? triedSquares(bounds, now) : [];
    const wanted: SquareOfSide = {
      ...now.item(),
      share: shareOf(root.value, longest),
      tiles,
      bottomRow: count && now.item(count),
      area: now.label(area, rewrite),
      side,
    };
    return {
      kind: 'squareSides',
      squares: withoutEmpty(smaller, wanted, larger),
      says: withFound(say('moves.multiplying.root.says', { area: number }), [
        ...(bounds?.tries ?? []).map((tried) => now.fact(tried)),
        side,
      ]),
    };
  };
  const moves = withoutEmpty<MovePlan>(start, rewrite, ...toward, count, last);
  return { name: 'moves.multiplying.name.squareSide', result, moves, draw };
}

/** The root of degree 3 or more that `asked` writes as a power. */
export function higherRoot(number: WrittenNumber, degree: number, asked: string): MethodPlan[] {
  const name = 'moves.multiplying.name.equalNumbers';
  const root = rootOf(number, degree);
  const setOut = say('moves.multiplying.root.equalNumbers', { degree, number });
  const start = { sentence: setOut, note: asked };
  if (root.approximate) {
    if (number.negative) return [];
    const result = asWorking(root.plain, false);
    const { tries, between } = boundsOf(root, degree);
    const draw: MethodPlan['draw'] = (now) =>
      writtenWorking(tries.map((tried) => now.marked(now.fact(tried), between)));
    return [{ name, result, moves: [start, ...tries, between, closeIn(asked, result)], draw }];
  }
  const result = (number.fraction ? fractionText : exactText)(root.value);
  const found: MovePlan = {
    sentence: say('moves.multiplying.root.everyBox', { result }),
    question: say('moves.multiplying.root.askEveryBox'),
    ...notedFact(asked, result),
  };
  const method = planMethod(name, [start, found], (now) => ({
    kind: 'equalFactors',
    factors: repeated(now.found(found, asTerm), degree),
    used: 0,
    working: [now.label(`=${number.plain}`)],
    amounts: [],
    says: withFound(setOut, [now.found(found)]),
  }));
  return [method];
}
