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
const PITCH = { widest: 16, close: 10 };
/** What dots that are close take of a row, if they can. */
const CLOSE_SHARE = 0.3;

interface Props {
  readonly at: number;
  readonly total: number;
  /** They leave room for a button beside them. */
  readonly close?: boolean;
}

export function MoveDots({ at, total, close }: Props): ReactElement {
  const { accent } = useAppTheme().palette;
  const label = useTranslator().toSpeechText(phrase('workings.moveOf', { number: at + 1, total }));
  const spread = useAvailableWidth() / total;
  const wanted = close ? Math.max(PITCH.close, spread * CLOSE_SHARE) : spread;
  const pitch = Math.min(PITCH.widest, wanted, spread);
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
