/** Chooses how to divide two decimals that are not negative. */
import {
  asDecimal,
  dividedBy,
  exactText,
  lastPlace,
  ONE,
  piesOf,
  type Ratio,
} from '@/services/numbers';

import { amountPicture, groupsOf, LARGEST_TABLE } from './amounts';
import { byChunks, leftoverLines } from './chunks';
import {
  around,
  fact,
  fitting,
  isSame,
  isWholeUpTo,
  isZero,
  line,
  type Method,
  type MethodLine,
  whole,
} from './method';
import { lotsOf } from './multiplying';
import { byMovingDigits, shifted } from './scaling';

const MOST_TO_SHARE = 60;

/** Five each is an easy first deal. */
function dealingLines(groups: Ratio, each: Ratio): MethodLine[] {
  const deals = each.top > 5n && each.top !== 10n ? [each.top > 10n ? 10n : 5n] : [];
  const [first, more] = [...deals, each.top - (deals[0] ?? 0n)].map(whole);
  const opening = line('method.giveEach', lotsOf(groups, first));
  if (!more) return [opening];
  return [
    opening,
    line('method.giveMore', lotsOf(groups, more)),
    line('method.eachGets', { sum: fact(first, 'add', more) }),
  ];
}

function bySharing(a: Ratio, b: Ratio): Method | undefined {
  if (!isWholeUpTo(a, MOST_TO_SHARE) || !isWholeUpTo(b, LARGEST_TABLE)) return undefined;
  const each = whole(a.top / b.top);
  const left = whole(a.top % b.top);
  const answer = asDecimal(exactText(dividedBy(a, b)));
  if (isZero(each)) {
    const piece = `${a.top}|${b.top}`;
    const lines = [
      line('method.cutWholes', { b }),
      line('method.pieceOfEach', { sum: `${a.top}/${b.top}=${piece}` }),
      line('method.asDecimal', { sum: `${piece}=${answer}` }),
    ];
    return { name: 'methodName.share', picture: piesOf([piece]), lines };
  }
  const rest = isZero(left)
    ? [line('method.noneLeft', { sum: fact(a, 'divide', b) })]
    : [
        line('method.seeLeft', { sum: fact(a, 'subtract', whole(a.top - left.top)) }),
        ...leftoverLines(a, b, each),
      ];
  return {
    name: 'methodName.share',
    picture: groupsOf(b, each.top, left.top),
    lines: [line('method.shareInto', { a, b }), ...dealingLines(b, each), ...rest],
  };
}

/** Scaling both numbers alike leaves the answer alone: 1.2 ÷ 0.3 and 120 ÷ 30 are both 12 ÷ 3. */
function byScalingBoth(a: Ratio, b: Ratio): Method | undefined {
  const place = lastPlace(b) < 0 ? lastPlace(b) : Math.max(0, Math.min(lastPlace(a), lastPlace(b)));
  if (place === 0) return undefined;
  const [first, second] = [shifted(a, -place), shifted(b, -place)];
  const opening = line(place < 0 ? 'method.multiplyBoth' : 'method.divideBoth', {
    factor: shifted(ONE, Math.abs(place)),
    sum: `${exactText(a)}/${exactText(b)}=${exactText(first)}/${exactText(second)}`,
  });
  return around('methodName.easier', [opening], divideMethods(first, second)[0], []);
}

export function divideMethods(a: Ratio, b: Ratio): Method[] {
  const sum = fact(a, 'divide', b);
  if (isZero(a)) {
    const lines = [line('method.nothingToShare', { sum })];
    return [{ name: 'methodName.zero', picture: groupsOf(b, 0n, 0n) ?? amountPicture(a), lines }];
  }
  if (isSame(b, ONE) || isSame(a, b)) {
    const lines = [line(isSame(b, ONE) ? 'method.oneGetsAll' : 'method.fitsOnce', { sum })];
    return [{ name: 'methodName.one', picture: amountPicture(a), lines }];
  }
  const direct = byMovingDigits(a, 'divide', b) ?? byScalingBoth(a, b);
  return direct ? [direct] : fitting(bySharing(a, b), byChunks(a, b));
}
