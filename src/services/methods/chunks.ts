/** Dividing by taking away easy multiples, on into decimals. */
import {
  asDecimal,
  dividedBy,
  equalPortions,
  exactText,
  floorTo,
  jumpsThrough,
  leadingPlace,
  LIMITS,
  minus,
  placeParts,
  placesOf,
  type Ratio,
  times,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { fact, fitting, line, type Method, type MethodLine, totalFact, whole } from './method';
import { shiftChart, shifted } from './scaling';

/** One chunk for each digit of the answer. A lone digit over 5 is taken as 5 and the rest. */
function chunksOf(lots: Ratio): Ratio[] {
  const parts = placeParts(lots);
  const five = shifted(whole(5), leadingPlace(lots));
  const overFive = minus(lots, five);
  return parts.length === 1 && overFive.top > 0n ? [five, overFive] : parts;
}

const cutBar = (a: Ratio, parts: Ratio, size: Ratio): Picture => ({
  kind: 'bars',
  bars: [{ label: exactText(a), portions: equalPortions(parts.top, parts.top, 'first') }],
  legend: [{ fill: 'first', title: line('picture.eachPart', { size }) }],
  says: line('picture.cutBar', { whole: a, parts }),
});

/** For an answer with one digit that is not 0, such as 4, 20 or 0.3. */
function byTurningRound(a: Ratio, b: Ratio): Method {
  const lots = dividedBy(a, b);
  const place = leadingPlace(lots);
  const digit = shifted(lots, -place);
  return {
    name: 'methodName.turnRound',
    picture: place === 0 ? cutBar(a, lots, b) : shiftChart(digit, place),
    lines: fitting(
      line('method.whatTimes', { a, b }),
      place !== 0 && line('method.easyFact', { sum: fact(digit, 'multiply', b) }),
      line(place === 0 ? 'method.thisFits' : 'method.moveToMatch', {
        sum: fact(lots, 'multiply', b),
      }),
      line('method.so', { sum: fact(a, 'divide', b) })
    ),
  };
}

/** Cuts up what is left after `each` whole ones have gone to every group. */
export function leftoverLines(a: Ratio, b: Ratio, each: Ratio): MethodLine[] {
  const left = minus(a, times(each, b));
  const exact = exactText(dividedBy(a, b));
  return fitting(
    line('method.shareRest', { sum: fact(left, 'divide', b) }),
    line('method.putTogether', { sum: fact(each, 'add', dividedBy(left, b)) }),
    exact.includes('|') && line('method.asDecimal', { sum: `${exact}=${asDecimal(exact)}` })
  );
}

export function byChunks(a: Ratio, b: Ratio): Method {
  const exact = dividedBy(a, b);
  const shown = asDecimal(exactText(exact));
  const ends = shown[0] !== '~';
  // A step shows such an answer as a mixed number, so the chunks stop at its wholes.
  const asMixed = !ends && exact.bottom <= LIMITS.pieBottom && exact.top > exact.bottom;
  const places = ends ? placesOf(exact) : shown.split('.')[1].length;
  const chunks = chunksOf(floorTo(exact, asMixed ? 0 : -places));
  if (ends && chunks.length === 1) return byTurningRound(a, b);

  const route = [a];
  const lines = chunks.map((lots) => {
    const left = route[route.length - 1];
    route.push(minus(left, times(lots, b)));
    const sum = fact(left, 'subtract', times(lots, b));
    return line('method.takeChunk', { chunk: fact(lots, 'multiply', b), sum });
  });
  if (chunks.length > 1) lines.push(line('method.countLots', { b, sum: totalFact(chunks) }));
  if (asMixed) lines.push(...leftoverLines(a, b, floorTo(exact, 0)));
  else if (!ends)
    lines.push(line('method.keepsGoing', { sum: `${exactText(a)}/${exactText(b)}=${shown}` }));
  return {
    name: 'methodName.chunks',
    picture: jumpsThrough(route),
    lines: [line('method.takeLots', { a, b }), ...lines],
  };
}
