/** The place-value chart of "Show me how", standing still as an answer's picture. */
import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { fitPicture, PHONE_FRAME } from './moves/fitPicture';
import { renderDrawing } from './moves/PictureFrame';

export function MovedDigits({ chart, says }: PictureOf<'digits'>): ReactElement {
  const frame = { ...PHONE_FRAME, width: useAvailableWidth() };
  const picture = { ...chart, says, notes: [] };
  const { drawing } = fitPicture(picture, frame, useAppTheme(), useTranslator());
  return renderDrawing(drawing, `picture-${chart.kind}`);
}
