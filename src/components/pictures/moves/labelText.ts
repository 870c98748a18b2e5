/** What a label is written with, and how much room that takes, before anything is drawn. */
import { type Glyph, glyphsOf, isStacked, needsNotation } from '@/components/notation/glyphs';
import { rowHeight, rowWidth } from '@/components/notation/measure';
import { NO_BREAK, type Translator } from '@/i18n';
import type { AppTheme } from '@/theme';
import type { PictureLabel } from '@/types/moves';
import type { PhraseValue } from '@/types/phrase';

import { total } from '../lineScale';
import type { Size } from './drawing';

/** Between a label's text and the edge of its mark. */
export const LABEL_PADDING = { across: 5, down: 2 } as const;

/** Running text, or notation for what running text cannot hold. */
export type LabelRun = string | readonly Glyph[];

export function labelRuns(
  value: PhraseValue,
  sign: PictureLabel['sign'],
  { runs, toFigures }: Translator
): LabelRun[] {
  const parts = typeof value === 'object' && 'key' in value ? runs(value) : [{ value }];
  const written = [...(sign ? [{ value: sign }] : []), ...parts].map((part) => {
    if (typeof part === 'object' && typeof part.value === 'string' && needsNotation(part.value))
      return glyphsOf(part.value);
    return (typeof part === 'string' ? part : toFigures(part.value)).replace(/ /g, NO_BREAK);
  });
  return written.every((run) => typeof run === 'string') ? [written.join('')] : written;
}

/** A fraction with a "?" in it stands this much further from its bar. */
const HIDDEN_PART_ROOM = 4;

export function labelSize(
  { sizedAs, sign }: PictureLabel,
  points: number,
  theme: AppTheme,
  translator: Translator
): Size {
  const runs = labelRuns(sizedAs, sign, translator);
  const widths = runs.map((run) =>
    typeof run === 'string' ? theme.estimateTextWidth(run, points) : rowWidth(run, points, theme)
  );
  const heights = runs.map((run) =>
    typeof run === 'string'
      ? Math.round(points * theme.fontSpec.tightLeading)
      : rowHeight(run, points, theme) + (run.some(isStacked) ? HIDDEN_PART_ROOM : 0)
  );
  return {
    width: Math.ceil(total(widths)) + 2 * LABEL_PADDING.across,
    height: Math.ceil(Math.max(...heights)) + 2 * LABEL_PADDING.down,
  };
}
