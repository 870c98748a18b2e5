/** The sizes of glyphs, so that a layout can be chosen before anything is drawn. */
import { grouped } from '@/i18n';
import { GAP } from '@/services/numbers';
import { type AppTheme, FONT_SIZES } from '@/theme';

import type { Glyph } from './glyphs';

/** The space on each side of an operator, in ems. */
export const OPERATOR_GAP = 0.24;
export const UNKNOWN_WIDTH = 1.3;
/** The ring that waits for a sign, in ems. */
export const GAP_WIDTH = 0.7;

const smaller = (points: number, by: number): number =>
  Math.max(Math.min(points, FONT_SIZES.small), Math.round(points * by));

export const levelPoints = (points: number, level: number): number =>
  smaller(points, 0.68 ** level);

export const fractionPoints = (points: number): number => smaller(points, 0.74);

const partWidth = (text: string, points: number, theme: AppTheme): number =>
  text === '?' ? points * (UNKNOWN_WIDTH + 0.2) : theme.estimateTextWidth(grouped(text), points);

function glyphWidth({ text, kind, numeral, level }: Glyph, full: number, theme: AppTheme): number {
  const points = levelPoints(full, level);
  if (text === GAP) return points * (GAP_WIDTH + 2 * OPERATOR_GAP);
  if (kind === 'operator') return theme.estimateTextWidth(text, points) + 2 * OPERATOR_GAP * points;
  const fraction = numeral?.fraction;
  if (!fraction) return partWidth(text, points, theme);
  const stacked = [fraction.numerator, fraction.denominator].map((part) =>
    partWidth(part, fractionPoints(points), theme)
  );
  return partWidth(fraction.whole, points, theme) + Math.max(...stacked) + 8;
}

export const rowWidth = (glyphs: readonly Glyph[], points: number, theme: AppTheme): number =>
  glyphs.reduce((total, glyph) => total + glyphWidth(glyph, points, theme), 0);

/** The first of the sizes at which the glyphs fit a width on one line. */
export const sizeThatFits = (
  glyphs: readonly Glyph[],
  sizes: readonly number[],
  width: number,
  theme: AppTheme
): number | undefined =>
  sizes.map(theme.scaleFont).find((points) => rowWidth(glyphs, points, theme) <= width);
