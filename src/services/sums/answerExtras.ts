/** What is shown beside a sum's answer and its steps. */
import { asDecimal, fitsPie, parseNumber, piesOf, squareOf } from '@/services/numbers';
import type { Step } from '@/types/outcome';
import type { Picture } from '@/types/pictures';

/** A fraction or a percentage at a glance, where it is small enough to draw. */
export function thumbnailFor(shown: string): Picture | undefined {
  const number = parseNumber(shown);
  const pies = piesOf([number]);
  if (pies) return { ...pies, bare: true };
  return number.percent ? squareOf(shown) : undefined;
}

export function stepPictures({ pictogram, operands }: Step): Picture[] {
  const pies = pictogram === 'pie' && piesOf(operands.map(parseNumber).filter(fitsPie));
  if (pictogram !== 'grid100') return pies ? [pies] : [];
  return operands.flatMap((operand) => {
    const square = squareOf(operand, asDecimal(operand));
    return square ? [{ ...square, captions: [square.says] }] : [];
  });
}
