/** Dividing by taking away easy multiples, on into decimals. */
import {
  asDecimal,
  cutBar,
  dividedBy,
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

import {
  createMethod,
  equationLine,
  fact,
  factLine,
  type Method,
  type MethodLine,
  methodLine,
  totalFact,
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

/** For an answer with one digit that is not 0, such as 4, 20 or 0.3. */
function byInverseFact(a: Rational, b: Rational): Method {
  const lots = dividedBy(a, b);
  const place = leadingPlace(lots);
  const digit = shifted(lots, -place);
  const picture = place === 0 ? cutBar(exactText(a), lots.numerator) : shiftChart(digit, place);
  return createMethod('methodName.turnRound', picture, [
    methodLine('method.whatTimes', { a, b }),
    place !== 0 && factLine('method.easyFact', digit, 'multiply', b),
    factLine(place === 0 ? 'method.thisFits' : 'method.moveToMatch', lots, 'multiply', b),
    factLine('method.so', a, 'divide', b),
  ]);
}

/** Cuts up what is left after every group has had its whole ones. */
export function leftoverLines(a: Rational, b: Rational): MethodLine[] {
  const share = dividedBy(a, b);
  const each = floorTo(share, 0);
  const exact = exactText(share);
  return withoutEmpty(
    factLine('method.shareRest', minus(a, times(each, b)), 'divide', b),
    factLine('method.putTogether', each, 'add', minus(share, each)),
    placesOf(share) === Infinity && equationLine('method.asDecimal', exact, asDecimal(exact))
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
    const sum = fact(left, 'subtract', times(lots, b));
    return methodLine('method.takeChunk', { chunk: fact(lots, 'multiply', b), sum });
  });
  const asked = `${exactText(a)}/${exactText(b)}`;
  return createMethod('methodName.chunks', jumpsThrough(route), [
    methodLine('method.takeLots', { a, b }),
    ...lines,
    chunks.length > 1 && methodLine('method.countLots', { b, sum: totalFact(chunks) }),
    ...(asMixed ? leftoverLines(a, b) : []),
    !asMixed && !ends && equationLine('method.keepsGoing', asked, asDecimal(exactText(exact))),
  ]);
}
