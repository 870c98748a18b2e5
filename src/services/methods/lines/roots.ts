/** A square root as the side of a square, or as lying between two numbers that can be squared. */
import {
  asDecimal,
  asWorking,
  exactText,
  floorTo,
  fractionText,
  leadingPlace,
  lineBetween,
  parseNumber,
  plus,
  ROOT,
  unitOf,
  type WrittenNumber,
} from '@/services/numbers';
import { workOut } from '@/services/sums';

import { createMethod, equation, equationLine, factLine, type Method, methodLine } from './method';
import { squarePicture } from './powers';

function sideOfSquare(number: WrittenNumber, { value: side }: WrittenNumber): Method {
  const textOf = number.fraction ? fractionText : exactText;
  const square = number.fraction ? undefined : squarePicture(side);
  return createMethod('methodName.squareSide', square, [
    methodLine('method.root.ask', { number }),
    factLine('method.root.fits', side, 'multiply', side, textOf),
    equationLine(square ? 'method.root.side' : 'method.so', ROOT + number.plain, textOf(side)),
  ]);
}

function betweenSquares(number: WrittenNumber, root: WrittenNumber): Method {
  const place = Math.min(0, leadingPlace(root.value));
  const low = floorTo(root.value, place);
  const high = plus(low, unitOf(place));
  const shown = asWorking(root.plain, false);
  const { plain, fraction } = number;
  return createMethod('methodName.line', lineBetween(exactText(low), shown, exactText(high)), [
    methodLine('method.root.ask', { number }),
    fraction !== null && equationLine('method.root.asDecimal', plain, asDecimal(plain)),
    factLine('method.root.tooSmall', low, 'multiply', low),
    factLine('method.root.tooBig', high, 'multiply', high),
    methodLine('method.root.between', { low, high, sum: equation(ROOT + plain, shown) }),
  ]);
}

export function rootMethods(number: WrittenNumber): Method[] {
  const root = parseNumber(workOut({ mode: 'sum', text: ROOT + number.plain }).result);
  return [(root.approximate ? betweenSquares : sideOfSquare)(number, root)];
}
