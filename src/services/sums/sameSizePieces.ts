/** Steps for an equation with a fraction that holds the "?" on one side, and a number on the other. */
import {
  fitsPie,
  type FractionParts,
  highestCommonFactor,
  parseNumber,
  type WrittenNumber,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';

import type { Sides } from './inverseOperations';
import type { Reason, SumRewriter } from './sumRewriter';

/** One step, which writes a side in another way. */
function rewriteSide(sum: SumRewriter, side: keyof Sides, written: string, reason: Reason): void {
  const [left, right] = sum.text.split('=');
  const isLeft = left.includes('?') === (side === 'hidden');
  const start = isLeft ? 0 : left.length + 1;
  sum.record(
    isLeft ? `${written}=${right}` : `${left}=${written}`,
    { start, end: isLeft ? left.length : sum.text.length },
    { start, end: start + written.length },
    reason
  );
}

/** Writes the total in pieces of one size. Two quarters reach sixths by way of a half. */
function cutIntoPieces(sum: SumRewriter, total: WrittenNumber, wanted: bigint): void {
  const { fraction, value } = total;
  let last = total;
  function cut(size: bigint, rule: Phrase): void {
    const next = parseNumber(`${(value.numerator * size) / value.denominator}|${size}`);
    rewriteSide(sum, 'total', next.plain, {
      rule,
      operation: null,
      operands: fitsPie(next) ? [last, next].filter(fitsPie) : [],
      pictogram: fitsPie(next) ? 'pie' : 'none',
      equivalent: { from: last.plain, to: next.plain },
    });
    last = next;
  }
  const size = fraction ? BigInt(fraction.denominator) : value.denominator;
  const shared = highestCommonFactor(size, wanted);
  if (!fraction || fraction.whole) cut(size, phrase('rule.pieces.oneFraction'));
  if (shared < size) cut(shared, phrase('rule.pieces.bigger', { factor: String(size / shared) }));
  if (shared < wanted)
    cut(wanted, phrase('rule.pieces.smaller', { factor: String(wanted / shared) }));
}

/** Finds the top of `?|4`. Null, with no step taken, unless it is a whole number of pieces. */
export function solveBySameSizePieces(
  sum: SumRewriter,
  { whole, denominator }: FractionParts,
  total: WrittenNumber
): string | null {
  const size = BigInt(denominator);
  const { value, negative, approximate } = total;
  if (whole || negative || approximate || size % value.denominator !== 0n) return null;
  cutIntoPieces(sum, total, size);
  const count = String((value.numerator * size) / value.denominator);
  const after = sum.text.indexOf('?') < sum.text.indexOf('=') ? `?=${count}` : `${count}=?`;
  sum.record(
    after,
    { start: 0, end: sum.text.length },
    { start: 0, end: after.length },
    {
      rule: phrase('rule.pieces.sameTops'),
      operation: null,
      operands: [],
      pictogram: 'none',
      equivalent: { from: `?|${size}`, to: `${count}|${size}` },
    }
  );
  return count;
}

/** A fraction as a sum with no bar in it. */
export const unstacked = ({ whole, numerator, denominator }: FractionParts): string =>
  `${whole && `${whole}+`}${numerator}/${denominator}`;

/** One step towards a form that can be undone: `2|?|4` is `2 + ?|4`, and `?|4` is `? ÷ 4`. */
export function writeAsSum(sum: SumRewriter, fraction: FractionParts): void {
  const { whole, numerator, denominator } = fraction;
  const written = whole ? `${whole}+${numerator}|${denominator}` : unstacked(fraction);
  const rule = phrase(whole ? 'rule.pieces.mixed' : 'rule.pieces.bar');
  rewriteSide(sum, 'hidden', written, sum.rearranging(rule, { kind: 'rewrite' }));
}
