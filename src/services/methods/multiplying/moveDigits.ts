/** Multiplying and dividing by 10, 100 or 0.1: the point stays, and the digits move. */
import {
  exactText,
  inTurn,
  INVERSE,
  isWhole,
  leadingPlace,
  OPERATE,
  placesIn,
  type Rational,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { ChartRow, PictureItem, PictureLabel } from '@/types/moves';

import {
  columnHead,
  equation,
  fact,
  isSame,
  isZero,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  shownIn,
} from '../builders';

type Scaling = 'multiply' | 'divide';

/** Applies where `b` is a power of ten other than 1, and `a` is a decimal above zero. */
export function byMovingDigits(
  a: Rational,
  operator: Scaling,
  b: Rational
): MethodPlan | undefined {
  const power = leadingPlace(b);
  if (power === 0 || !isSame(b, unitOf(power)) || isZero(a)) return undefined;
  const left = operator === 'multiply' ? power : -power;
  const count = Math.abs(left);
  const factor = unitOf(count);
  const result = OPERATE[operator](a, b);
  const [places, filled] = [placesIn(a, result), placesIn(result)];
  const moving = placesIn(a).filter((at) => at <= leadingPlace(a) && filled.includes(at + left));
  const asked = exactText(a) + KEY_SIGNS[operator] + exactText(b);
  const turned = equation(asked, exactText(a) + KEY_SIGNS[INVERSE[operator]] + exactText(factor));

  const start: MovePlan = {
    sentence: say('moves.multiplying.chart.start', { number: a }),
    note: asked,
  };
  const sameAs: MovePlan = {
    sentence: say(`moves.multiplying.chart.sameAs.${operator}`, { unit: b, factor }),
    fact: turned,
    note: turned.plain,
  };
  const way = left > 0 ? 'left' : 'right';
  const point: MovePlan = {
    sentence: say(`moves.multiplying.chart.${way}`, { factor, places: count, count }),
  };
  const land: MovePlan = {
    sentence: say(`moves.multiplying.chart.${filled.length > moving.length ? 'zeros' : 'read'}`),
    question: say('moves.multiplying.chart.ask'),
    fact: fact(a, operator, b),
    note: (found) => `${asked}=${found}`,
  };

  const moves = [start, power < 0 && sameAs, point, land];
  return planMethod('moves.multiplying.name.moveDigits', moves, (now) => {
    function landed(place: number): PictureLabel {
      const digit = now.derived(writtenAt(result, place), land);
      const holdsPlace = digit.state === 'found' && !moving.includes(place - left);
      return holdsPlace ? { ...digit, state: 'new' } : digit;
    }
    const rowOf = (value: Rational, digitIn: typeof landed, mark: PictureItem): ChartRow => ({
      start: places.indexOf(placesIn(value)[0]),
      digits: placesIn(value).map(digitIn),
      point: isWhole(value) ? undefined : mark,
    });
    const numbers = inTurn(shownIn([now.label(a), now.found(land)]));
    return {
      kind: 'digitChart',
      heads: places.map((place) => now.guide(columnHead(place))),
      wholeColumns: places.indexOf(0) + 1,
      rows: [
        rowOf(a, (place) => now.marked(now.label(writtenAt(a, place)), start), now.item()),
        rowOf(result, landed, now.item(land)),
      ],
      arrows: { ...now.item(point), from: moving.map((at) => places.indexOf(at)), by: -left },
      says: say('moves.multiplying.chart.says', { numbers }),
    };
  });
}
