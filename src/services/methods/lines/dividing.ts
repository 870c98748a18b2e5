/** Chooses how to divide two decimals that are not negative. */
import {
  asDecimal,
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
  equationLine,
  fact,
  factLine,
  isSame,
  isWholeUpTo,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  viaEasierSum,
  whole,
  withLines,
  withoutEmpty,
} from './method';
import { amountPicture, groupsOf, LARGEST_TABLE } from '../methodPictures';
import { lotsOf } from './multiplying';
import { byMovingDigits, shifted } from './scaling';

const MOST_TO_SHARE = 60;

/** Five each is an easy first deal. */
function dealingLines(groups: Rational, each: bigint): MethodLine[] {
  const dealt = [10n, 5n].find((easy) => easy <= each) ?? each;
  const [first, more] = [dealt, each - dealt].map(whole);
  const opening = methodLine('method.giveEach', lotsOf(groups, first));
  if (isZero(more)) return [opening];
  return [
    opening,
    methodLine('method.giveMore', lotsOf(groups, more)),
    factLine('method.eachGets', first, 'add', more),
  ];
}

function bySharing(a: Rational, b: Rational): Method | undefined {
  if (!isWholeUpTo(a, MOST_TO_SHARE) || !isWholeUpTo(b, LARGEST_TABLE)) return undefined;
  const [amount, groups] = [a.numerator, b.numerator];
  const each = amount / groups;
  if (each === 0n) {
    const piece = `${amount}|${groups}`;
    return createMethod('methodName.share', piesOf([parseNumber(piece)]), [
      methodLine('method.cutWholes', { b }),
      equationLine('method.pieceOfEach', `${amount}/${groups}`, piece),
      equationLine('method.asDecimal', piece, asDecimal(piece)),
    ]);
  }
  const dealt = whole(each * groups);
  const rest = isSame(dealt, a)
    ? [factLine('method.noneLeft', a, 'divide', b)]
    : [factLine('method.seeLeft', a, 'subtract', dealt), ...leftoverLines(a, b)];
  return createMethod('methodName.share', groupsOf(a, b), [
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
  const sum = fact(a, 'divide', b);
  if (isZero(a)) {
    const lines = [methodLine('method.nothingToShare', { sum })];
    return [createMethod('methodName.zero', groupsOf(a, b) ?? amountPicture(a), lines)];
  }
  if (isSame(b, ONE) || isSame(a, b)) {
    const lines = [methodLine(isSame(b, ONE) ? 'method.oneGetsAll' : 'method.fitsOnce', { sum })];
    return [createMethod('methodName.one', amountPicture(a), lines)];
  }
  const direct = byMovingDigits(a, 'divide', b) ?? byScalingBoth(a, b);
  return direct ? [direct] : withoutEmpty(bySharing(a, b), byChunks(a, b));
}
