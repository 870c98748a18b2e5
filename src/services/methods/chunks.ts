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
  type Rational,
  shownPlaces,
  times,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import {
  createMethod,
  equation,
  type Method,
  type MethodLine,
  methodLine,
  numberSentence,
  totalSentence,
  whole,
  withoutEmpty,
} from './method';
import { shiftChart, shifted } from './scaling';

/** One chunk for each digit of the answer. A lone digit over 5 is taken as 5 and the rest. */
function chunksOf(lots: Rational): Rational[] {
  const parts = placeParts(lots);
  const five = shifted(whole(5), leadingPlace(lots));
  const overFive = minus(lots, five);
  return parts.length === 1 && overFive.numerator > 0n ? [five, overFive] : parts;
}

const cutBar = (a: Rational, parts: Rational, size: Rational): Picture => ({
  kind: 'bars',
  bars: [
    { label: exactText(a), portions: equalPortions(parts.numerator, parts.numerator, 'first') },
  ],
  legend: [{ fill: 'first', title: methodLine('picture.eachPart', { size }) }],
  says: methodLine('picture.cutBar', { whole: a, parts }),
});

/** For an answer with one digit that is not 0, such as 4, 20 or 0.3. */
function byInverseFact(a: Rational, b: Rational): Method {
  const lots = dividedBy(a, b);
  const place = leadingPlace(lots);
  const digit = shifted(lots, -place);
  return createMethod(
    'methodName.turnRound',
    place === 0 ? cutBar(a, lots, b) : shiftChart(digit, place),
    [
      methodLine('method.whatTimes', { a, b }),
      place !== 0 && methodLine('method.easyFact', { sum: numberSentence(digit, 'multiply', b) }),
      methodLine(place === 0 ? 'method.thisFits' : 'method.moveToMatch', {
        sum: numberSentence(lots, 'multiply', b),
      }),
      methodLine('method.so', { sum: numberSentence(a, 'divide', b) }),
    ]
  );
}

/** Cuts up what is left after `each` whole ones have gone to every group. */
export function leftoverLines(a: Rational, b: Rational, each: Rational): MethodLine[] {
  const left = minus(a, times(each, b));
  const exact = exactText(dividedBy(a, b));
  const recurs = placesOf(dividedBy(a, b)) === Infinity;
  return withoutEmpty(
    methodLine('method.shareRest', { sum: numberSentence(left, 'divide', b) }),
    methodLine('method.putTogether', { sum: numberSentence(each, 'add', dividedBy(left, b)) }),
    recurs && methodLine('method.asDecimal', { sum: equation(exact, asDecimal(exact)) })
  );
}

export function byChunks(a: Rational, b: Rational): Method {
  const exact = dividedBy(a, b);
  const places = shownPlaces(exact, false);
  const ends = placesOf(exact) <= places;
  // A step shows such an answer as a mixed number, so the chunks stop at its wholes.
  const asMixed =
    !ends && exact.denominator <= LIMITS.pieDenominator && exact.numerator > exact.denominator;
  const chunks = chunksOf(floorTo(exact, asMixed ? 0 : -places));
  if (ends && chunks.length === 1) return byInverseFact(a, b);

  const route = [a];
  const lines = chunks.map((lots) => {
    const left = route[route.length - 1];
    route.push(minus(left, times(lots, b)));
    const sum = numberSentence(left, 'subtract', times(lots, b));
    return methodLine('method.takeChunk', { chunk: numberSentence(lots, 'multiply', b), sum });
  });
  if (chunks.length > 1)
    lines.push(methodLine('method.countLots', { b, sum: totalSentence(chunks) }));
  const sum = equation(`${exactText(a)}/${exactText(b)}`, asDecimal(exactText(exact)));
  if (asMixed) lines.push(...leftoverLines(a, b, floorTo(exact, 0)));
  else if (!ends) lines.push(methodLine('method.keepsGoing', { sum }));
  return createMethod('methodName.chunks', jumpsThrough(route), [
    methodLine('method.takeLots', { a, b }),
    ...lines,
  ]);
}
