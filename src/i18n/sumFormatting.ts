/** Plain form as running text, with the user's separator and signs. */
import { inThrees, isOperator, type Numeral, ROOT, tokenise } from '@/services/numbers';
import { DECIMAL_MARKS, type Settings } from '@/types/settings';

/** Stands between groups of three digits. The text component draws it as a narrow gap. */
export const DIGIT_GAP = '\u202f';
export const NO_BREAK = '\u00a0';

export type Marks = Readonly<Record<string, string | undefined>>;

/** What each plain-form character is drawn as, where that differs. */
export const marksFor = ({
  decimalSeparator,
  signs,
}: Pick<Settings, 'decimalSeparator' | 'signs'>): Marks => ({
  '.': DECIMAL_MARKS[decimalSeparator],
  '*': signs === 'dot' ? '·' : '×',
  '/': signs === 'dot' ? ':' : '÷',
  '-': '−',
  '~': '≈',
  [ROOT]: '√',
});

/** Groups the whole part in threes. */
export const grouped = (figures: string): string =>
  figures.replace(/^\d{4,}/, (whole) => inThrees(whole).join(DIGIT_GAP));

function writeFigures({ figures, fraction }: Numeral, marks: Marks): string {
  const decimal = (text: string): string => grouped(text).replace('.', marks['.'] ?? '.');
  if (!fraction) return decimal(figures);
  const whole = fraction.whole && decimal(fraction.whole) + NO_BREAK;
  return `${whole}${decimal(fraction.numerator)}/${decimal(fraction.denominator)}`;
}

/** `withUnit` may add to a number's figures, given its place among the sum's numbers. */
export function writeSum(
  text: string,
  marks: Marks,
  withUnit?: (figures: string, at: number) => string
): string {
  const tokens = tokenise(text);
  let numbers = 0;
  const written = tokens.map((token) => {
    if (token.numeral) {
      const { approximate, percent } = token.numeral;
      const figures = writeFigures(token.numeral, marks) + (percent ? '%' : '');
      return (approximate ? '≈' : '') + (withUnit?.(figures, numbers++) ?? figures);
    }
    const mark = marks[token.text] ?? token.text;
    const joins =
      token.kind === 'mark' && tokens.length > 1 && (isOperator(token.text) || token.text === '=');
    return joins ? ` ${mark}${NO_BREAK}` : mark;
  });
  // "≈" goes before a sign, and takes the place of an "=" that it follows.
  return written.join('').replace(/(?:=\u00a0)?(−?)≈/g, `≈${NO_BREAK}$1`);
}
