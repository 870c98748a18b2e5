/** Chooses how to divide two decimals that are not negative. */
import {
  asDecimal,
  dividedBy,
  exactText,
  lastPlace,
  ONE,
  parseNumber,
  piesOf,
  type Rational,
} from '@/services/numbers';

import { byChunks, leftoverLines } from './chunks';
import {
  createMethod,
  equation,
  isSame,
  isWholeUpTo,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  numberSentence,
  viaEasierSum,
  whole,
  withLines,
  withoutEmpty,
} from './method';
import { amountPicture, groupsOf, LARGEST_TABLE } from './methodPictures';
import { lotsOf } from './multiplying';
import { byMovingDigits, shifted } from './scaling';

const MOST_TO_SHARE = 60;

/** Five each is an easy first deal. */
function dealingLines(groups: Rational, each: Rational): MethodLine[] {
  const deals =
    each.numerator > 5n && each.numerator !== 10n ? [each.numerator > 10n ? 10n : 5n] : [];
  const [first, more] = [...deals, each.numerator - (deals[0] ?? 0n)].map(whole);
  const opening = methodLine('method.giveEach', lotsOf(groups, first));
  if (!more) return [opening];
  return [
    opening,
    methodLine('method.giveMore', lotsOf(groups, more)),
    methodLine('method.eachGets', { sum: numberSentence(first, 'add', more) }),
  ];
}

function bySharing(a: Rational, b: Rational): Method | undefined {
  if (!isWholeUpTo(a, MOST_TO_SHARE) || !isWholeUpTo(b, LARGEST_TABLE)) return undefined;
  const each = whole(a.numerator / b.numerator);
  const left = whole(a.numerator % b.numerator);
  const answer = asDecimal(exactText(dividedBy(a, b)));
  if (isZero(each)) {
    const piece = `${a.numerator}|${b.numerator}`;
    const lines = [
      methodLine('method.cutWholes', { b }),
      methodLine('method.pieceOfEach', { sum: equation(`${a.numerator}/${b.numerator}`, piece) }),
      methodLine('method.asDecimal', { sum: equation(piece, answer) }),
    ];
    return createMethod('methodName.share', piesOf([parseNumber(piece)]), lines);
  }
  const rest = isZero(left)
    ? [methodLine('method.noneLeft', { sum: numberSentence(a, 'divide', b) })]
    : [
        methodLine('method.seeLeft', {
          sum: numberSentence(a, 'subtract', whole(a.numerator - left.numerator)),
        }),
        ...leftoverLines(a, b, each),
      ];
  return createMethod('methodName.share', groupsOf(b, each.numerator, left.numerator), [
    methodLine('method.shareInto', { a, b }),
    ...dealingLines(b, each),
    ...rest,
  ]);
}

/** Scaling both numbers alike leaves the answer alone: 1.2 ÷ 0.3 and 120 ÷ 30 are both 12 ÷ 3. */
function byScalingBoth(a: Rational, b: Rational): Method | undefined {
  const place = lastPlace(b) < 0 ? lastPlace(b) : Math.max(0, Math.min(lastPlace(a), lastPlace(b)));
  if (place === 0) return undefined;
  const [first, second] = [shifted(a, -place), shifted(b, -place)];
  const opening = methodLine(place < 0 ? 'method.multiplyBoth' : 'method.divideBoth', {
    factor: shifted(ONE, Math.abs(place)),
    sum: equation(`${exactText(a)}/${exactText(b)}`, `${exactText(first)}/${exactText(second)}`),
  });
  return withLines([opening], viaEasierSum(divideMethods(first, second)[0]));
}

export function divideMethods(a: Rational, b: Rational): Method[] {
  const sum = numberSentence(a, 'divide', b);
  if (isZero(a)) {
    const lines = [methodLine('method.nothingToShare', { sum })];
    return [createMethod('methodName.zero', groupsOf(b, 0n, 0n) ?? amountPicture(a), lines)];
  }
  if (isSame(b, ONE) || isSame(a, b)) {
    const lines = [methodLine(isSame(b, ONE) ? 'method.oneGetsAll' : 'method.fitsOnce', { sum })];
    return [createMethod('methodName.one', amountPicture(a), lines)];
  }
  const direct = byMovingDigits(a, 'divide', b) ?? byScalingBoth(a, b);
  return direct ? [direct] : withoutEmpty(bySharing(a, b), byChunks(a, b));
}
