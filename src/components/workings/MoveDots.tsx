/** A dot for each move, filled as far as the current one. */
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { AccessibleGroup, flexStyles } from '@/components/common';
import { disc } from '@/components/pictures/paths';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

export const DOTS_HEIGHT = 14;
const WIDEST_PITCH = 16;

export function MoveDots({ at, total }: Readonly<Record<'at' | 'total', number>>): ReactElement {
  const { accent } = useAppTheme().palette;
  const label = useTranslator().toSpeechText(phrase('workings.moveOf', { number: at + 1, total }));
  const pitch = Math.min(WIDEST_PITCH, useAvailableWidth() / total);
  const dots = Array.from({ length: total }, (_, index) =>
    disc([(index + 0.5) * pitch, DOTS_HEIGHT / 2], pitch * 0.27)
  );
  const outline = { stroke: accent, strokeWidth: pitch / 11 };
  return (
    <AccessibleGroup testID="move-dots" label={label} style={flexStyles.middle}>
      <Svg width={pitch * total} height={DOTS_HEIGHT}>
        <Path d={dots.join('')} fill="none" {...outline} />
        <Path d={dots.slice(0, at + 1).join('')} fill={accent} />
      </Svg>
    </AccessibleGroup>
  );
}
