/** Methods for steps with a fraction in them. Neither number is negative. */
import {
  cutBar,
  dividedBy,
  fractionText,
  isCount,
  OPERATE,
  parseNumber,
  piesOf,
  placesOf,
  type WrittenNumber,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';

import {
  type AdditiveOperator,
  createMethod,
  equation,
  equationLine,
  fact,
  factLine,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  whole,
  withLines,
  withoutEmpty,
} from './method';
import { inPieces, type Pieces, piecesOf, readyLines, resultLines, sameSize } from './pieces';

function bySameSize(a: WrittenNumber, operator: AdditiveOperator, b: WrittenNumber): Method {
  const [[first, second], lines] = sameSize([a, b], KEY_SIGNS[operator]);
  const sum = fact(whole(first.count), operator, whole(second.count));
  const result = inPieces(BigInt(sum.result), first.size);
  return createMethod('methodName.sameSize', undefined, [
    ...lines,
    methodLine('method.countPieces', { pieces: { pieces: String(result.size) }, sum }),
    ...resultLines('method.so', first.plain + KEY_SIGNS[operator] + second.plain, result),
  ]);
}

/** 4 + ⅓ needs no cutting: it is already a mixed number. */
function sideBySide(a: WrittenNumber, b: WrittenNumber): Method | undefined {
  const [wholes, part] = a.fraction ? [b, a] : [a, b];
  const mixed = parseNumber(fractionText(OPERATE.add(a.value, b.value)));
  if (mixed.plain !== `${wholes.plain}|${part.plain}`) return undefined;
  const lines = [equationLine('method.sideBySide', `${a.plain}+${b.plain}`, mixed.plain)];
  return createMethod('methodName.mixed', piesOf([mixed]), lines);
}

function ofAnAmount(share: WrittenNumber, of: WrittenNumber): Method | undefined {
  if (!share.fraction || of.fraction) return undefined;
  const { count, size } = piecesOf(share);
  const amount = of.value;
  const part = dividedBy(amount, whole(size));
  if (
    isZero(amount) ||
    count === 0n ||
    count > size ||
    size === 1n ||
    placesOf(part) > placesOf(amount)
  )
    return undefined;
  const sum = fact(amount, 'divide', whole(size));
  const taking = fact(whole(count), 'multiply', part);
  return createMethod('methodName.ofAmount', cutBar(of.plain, size, count), [
    methodLine('method.cutAmount', { amount, parts: size, sum }),
    count > 1n && methodLine('method.takeParts', { parts: count, sum: taking }),
  ]);
}

function acrossLines(a: Pieces, b: Pieces): MethodLine[] {
  const result = inPieces(a.count * b.count, a.size * b.size);
  return [
    factLine('method.multiplyTops', whole(a.count), 'multiply', whole(b.count)),
    factLine('method.multiplyBottoms', whole(a.size), 'multiply', whole(b.size)),
    ...resultLines('method.so', `${a.plain}*${b.plain}`, result),
  ];
}

function byMultiplyingAcross(a: WrittenNumber, b: WrittenNumber): Method {
  const lines = [...readyLines([a, b]), ...acrossLines(piecesOf(a), piecesOf(b))];
  return createMethod('methodName.across', undefined, lines);
}

function byFitting(a: WrittenNumber, b: WrittenNumber): Method | undefined {
  if (!b.fraction || dividedBy(a.value, b.value).denominator !== 1n) return undefined;
  const [cut, lines] = sameSize([a, b], '/');
  return createMethod('methodName.howManyFit', undefined, [
    methodLine('method.howManyFit', { a, b }),
    ...lines,
    factLine('method.seeHowManyFit', whole(cut[0].count), 'divide', whole(cut[1].count)),
  ]);
}

function byReciprocal(a: WrittenNumber, b: WrittenNumber): Method {
  const [first, second] = [piecesOf(a), piecesOf(b)];
  const flipped = inPieces(second.size, second.count);
  const sum = equation(`${first.plain}/${second.plain}`, `${first.plain}*${flipped.plain}`);
  return createMethod('methodName.flip', undefined, [
    ...readyLines([a, b]),
    methodLine('method.flip', { sum }),
    ...acrossLines(first, flipped),
  ]);
}

const EASY_DECIMALS = ['0.5', '0.25', '0.75'];

/** × 0.5 is a half of something, and ÷ 0.5 asks how many halves fit. */
export function asEasyFraction(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
): Method | undefined {
  const isEasy = ({ plain }: WrittenNumber): boolean => EASY_DECIMALS.includes(plain);
  const [decimal, other] = operator === 'multiply' && isEasy(a) ? [a, b] : [b, a];
  if (!isEasy(decimal) || operator === 'add' || operator === 'subtract' || isZero(other.value))
    return undefined;
  const fraction = piecesOf(decimal);
  const inner = operator === 'multiply' ? ofAnAmount(fraction, other) : byFitting(other, fraction);
  return inner && withLines(readyLines([decimal]), inner);
}

/** Mixed numbers are worked as wholes and then parts, unless a whole would have to be cut up. */
function wholesThenParts(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): Method | undefined {
  if (!a.fraction?.whole || !b.fraction?.whole) return undefined;
  const [first, second] = [a.fraction, b.fraction].map((mixed) => ({
    wholes: whole(BigInt(mixed.whole)),
    part: inPieces(BigInt(mixed.numerator), BigInt(mixed.denominator)),
  }));
  const part = OPERATE[operator](first.part.value, second.part.value);
  const wholes = OPERATE[operator](first.wholes, second.wholes);
  if (part.numerator < 0n || wholes.numerator < 0n || a.percent) return undefined;
  return createMethod('methodName.mixed', piesOf([a, b], KEY_SIGNS[operator]), [
    factLine('method.wholesFirst', first.wholes, operator, second.wholes),
    ...bySameSize(first.part, operator, second.part).lines,
    factLine('method.putTogether', wholes, 'add', part, fractionText),
  ]);
}

/** Sharing a fraction among a whole number cuts each of its pieces smaller. */
function byCutting(a: WrittenNumber, b: WrittenNumber): Method | undefined {
  if (!isCount(b) || b.value.numerator === 1n) return undefined;
  const { count, size } = piecesOf(a);
  const cut = inPieces(count * b.value.numerator, size * b.value.numerator);
  const cutting = methodLine('method.cutEachPiece', { b, sum: equation(a.plain, cut.plain) });
  return createMethod('methodName.share', undefined, [
    { ...cutting, picture: piesOf([a, cut], '=') },
    ...resultLines('method.sharePieces', `${cut.plain}/${b.plain}`, inPieces(count, cut.size)),
  ]);
}

export function fractionMethods(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
): Method[] {
  switch (operator) {
    case 'add':
      return [sideBySide(a, b) ?? wholesThenParts(a, operator, b) ?? bySameSize(a, operator, b)];
    case 'subtract':
      return [wholesThenParts(a, operator, b) ?? bySameSize(a, operator, b)];
    case 'multiply':
      return withoutEmpty(ofAnAmount(a, b) ?? ofAnAmount(b, a), byMultiplyingAcross(a, b));
    case 'divide':
      return withoutEmpty(byFitting(a, b) ?? byCutting(a, b), byReciprocal(a, b));
  }
}
