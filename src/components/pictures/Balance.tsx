/** The balance on the card of a step that rearranges an equation. It is one of the step's moves. */
import { type ReactElement, useMemo } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { balancePicture } from '@/services/methods';
import { useAppTheme } from '@/theme';
import type { Step } from '@/types/outcome';

import { fitPicture, PHONE_FRAME } from './moves/fitPicture';
import { PictureFrame } from './moves/PictureFrame';

export function Balance({ step }: { readonly step: Step }): ReactElement | undefined {
  const width = useAvailableWidth();
  const theme = useAppTheme();
  const translator = useTranslator();
  const picture = useMemo(() => step.balance && balancePicture(step, step.balance), [step]);
  if (!picture) return undefined;
  const { drawing } = fitPicture(picture, { ...PHONE_FRAME, width }, theme, translator);
  return <PictureFrame picture={picture} width={width} height={drawing.height} />;
}
