/** The sizes of glyphs, so that a layout can be chosen before anything is drawn. */
import { grouped } from '@/i18n';
import { GAP, ROOT } from '@/services/numbers';
import { type AppTheme, FONT_SIZES } from '@/theme';

import { type Glyph, isStacked, type Root } from './glyphs';

/** The space on each side of an operator, in ems. */
export const OPERATOR_GAP = 0.24;
export const UNKNOWN_WIDTH = 1.3;
/** The ring that waits for a sign, in ems. */
export const GAP_WIDTH = 0.7;
export const ROOT_WIDTH = 0.7;
/** From one root's bar up to the next, in ems. */
const BAR_SPACING = 0.2;
const BAR_MARGIN = 2;
/** What its dashed box adds above a "?", in points. */
const UNKNOWN_HEADROOM = 8;

const smaller = (points: number, by: number): number =>
  Math.max(Math.min(points, FONT_SIZES.small), Math.round(points * by));

export const levelPoints = (points: number, level: number): number =>
  smaller(points, 0.68 ** level);

export const fractionPoints = (points: number): number => smaller(points, 0.74);

/** How far above the middle of the line a glyph's own middle is. */
export const liftOf = ({ level, besideBase }: Glyph, points: number): number =>
  points * (0.35 * Math.min(level, 4) + (besideBase ? 0.65 : 0));

function halfHeight(glyph: Glyph, full: number, { fontSpec }: AppTheme): number {
  const points = levelPoints(full, glyph.level);
  const figures = (isStacked(glyph) ? fractionPoints(points) + 1 : points / 2) * fontSpec.leading;
  return figures + (glyph.text.includes('?') ? UNKNOWN_HEADROOM : 0);
}

/** How far a root reaches above the middle of the line, and below it. */
export function rootReach(
  { contents }: Root,
  points: number,
  theme: AppTheme
): Record<'above' | 'below', number> {
  let [above, below] = [0, -Infinity];
  for (const { glyph, barsBetween } of contents.values()) {
    const [half, lift] = [halfHeight(glyph, points, theme), liftOf(glyph, points)];
    above = Math.max(above, Math.ceil(lift + half + barsBetween * BAR_SPACING * points));
    below = Math.max(below, half - lift);
  }
  return { above, below };
}

/** The height of line that the roots over these glyphs need; 0 if there are none. */
export const heightUnderRoots = (
  glyphs: readonly Glyph[],
  points: number,
  theme: AppTheme
): number =>
  2 *
  Math.max(
    0,
    ...glyphs.map(({ under }) =>
      under?.[0] ? rootReach(under[0], points, theme).above + BAR_MARGIN : 0
    )
  );

const partWidth = (text: string, points: number, theme: AppTheme): number =>
  text === '?' ? points * (UNKNOWN_WIDTH + 0.2) : theme.estimateTextWidth(grouped(text), points);

function glyphWidth({ text, kind, numeral, level }: Glyph, full: number, theme: AppTheme): number {
  const points = levelPoints(full, level);
  if (text === GAP) return points * (GAP_WIDTH + 2 * OPERATOR_GAP);
  if (text === ROOT) return points * ROOT_WIDTH;
  if (text === '') return points;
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

export const rowHeight = (glyphs: readonly Glyph[], points: number, theme: AppTheme): number =>
  Math.max(
    heightUnderRoots(glyphs, points, theme),
    ...glyphs.map((glyph) => 2 * (halfHeight(glyph, points, theme) + liftOf(glyph, points)))
  );

/** The first of the sizes at which the glyphs fit a width on one line. */
export const sizeThatFits = (
  glyphs: readonly Glyph[],
  sizes: readonly number[],
  width: number,
  theme: AppTheme
): number | undefined =>
  sizes.map(theme.scaleFont).find((points) => rowWidth(glyphs, points, theme) <= width);
