/** The sizes of glyphs, so that a layout can be chosen before anything is drawn. */
import { grouped } from '@/i18n';
import { fractionParts } from '@/services/numbers';
import { type Look, TYPE } from '@/theme';

import type { Glyph } from './glyphs';

/** The space on each side of an operator, in ems. */
export const OPERATOR_GAP = 0.24;
export const UNKNOWN_WIDTH = 1.3;

const smaller = (points: number, by: number): number =>
  Math.max(Math.min(points, TYPE.small), Math.round(points * by));

export const levelPoints = (points: number, level: number): number =>
  smaller(points, 0.68 ** level);

export const fractionPoints = (points: number): number => smaller(points, 0.74);

function glyphWidth({ text, kind, level }: Glyph, full: number, look: Look): number {
  const points = levelPoints(full, level);
  if (text === '?') return points * (UNKNOWN_WIDTH + 0.2);
  if (kind !== 'number')
    return look.widthOf(text, points) + (kind === 'operator' ? 2 * OPERATOR_GAP * points : 0);
  const fraction = fractionParts(text);
  if (!fraction) return look.widthOf(grouped(text), points);
  const stacked = [fraction.top, fraction.bottom].map((part) =>
    look.widthOf(grouped(part), fractionPoints(points))
  );
  return look.widthOf(grouped(fraction.whole), points) + Math.max(...stacked) + 8;
}

export const rowWidth = (glyphs: readonly Glyph[], points: number, look: Look): number =>
  glyphs.reduce((total, glyph) => total + glyphWidth(glyph, points, look), 0);

/** The first of the sizes at which the glyphs fit a width on one line. */
export const sizeThatFits = (
  glyphs: readonly Glyph[],
  sizes: readonly number[],
  width: number,
  look: Look
): number | undefined =>
  sizes.map(look.sized).find((points) => rowWidth(glyphs, points, look) <= width);
