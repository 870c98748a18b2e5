/** Rounding on a line: the two neighbours, halfway between them, and the nearer one. */
import {
  asDecimal,
  compare,
  decimalText,
  dividedBy,
  floorTo,
  inTurn,
  minus,
  placesSafeToRound,
  plus,
  roundForDisplay,
  shareOf,
  unitOf,
  type WrittenNumber,
} from '@/services/numbers';

import { equation, type MethodPlan, planMethod, say, shownIn, whole } from '../builders';
import { withFactAsNote } from './sum';

const SIDES = ['before', 'at', 'past'] as const;

/** The number is not negative. */
export function roundMethods(exact: WrittenNumber, places: number): MethodPlan[] {
  const { value, plain } = exact;
  const [floor, unit] = [floorTo(value, -places), unitOf(-places)];
  const middle = plus(floor, dividedBy(unit, whole(2)));
  const ends = { low: decimalText(floor, places), high: decimalText(plus(floor, unit), places) };
  const halfway = decimalText(middle, places + 1);
  const isLong = roundForDisplay(exact).approximate;
  const number = asDecimal(plain, isLong ? placesSafeToRound(value, places + 2) : null);
  const side = SIDES[compare(value, middle) + 1];
  const nearer = side === 'before' ? 'low' : 'high';

  const start = {
    sentence: say('moves.adding.rounding.start', { number, place: { place: -places } }),
  };
  const between = { sentence: say('moves.adding.rounding.between', { value: number, ...ends }) };
  const half = {
    sentence: say('moves.adding.rounding.halfway', { halfway }),
    question: say('moves.adding.rounding.askHalfway'),
    finds: halfway,
  };
  const round = withFactAsNote({
    sentence: say(`moves.adding.rounding.${side}`),
    question: say('moves.adding.rounding.ask'),
    fact: equation(number, `~${ends[nearer]}`),
  });

  const plan = planMethod('moves.adding.name.line', [start, between, half, round], (now) => {
    const done = now.answered(round);
    const [low, high] = (['low', 'high'] as const).map((end) => {
      const label = now.label(ends[end], between);
      return done && end === nearer ? { ...label, state: 'found' as const } : label;
    });
    const scale = [low, now.found(half), high];
    const pointer = now.marked(now.label(number), start);
    const inOrder = side === 'before' ? [pointer, scale[1]] : [scale[1], pointer];
    return {
      kind: 'nearerEnd',
      number: pointer,
      share: shareOf(minus(value, floor), unit),
      scale,
      stretch: { state: done ? 'found' : 'absent', to: nearer },
      says: say('moves.line.says', { stops: inTurn(shownIn([low, ...inOrder, high])) }),
    };
  });
  return [plan];
}
