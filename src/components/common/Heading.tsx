import type { ReactElement } from 'react';

import { FONT_SIZES } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';

interface Props {
  readonly children: string;
  readonly level: 1 | 2;
  readonly size?: number;
}

export function Heading({
  level,
  size = level === 1 ? FONT_SIZES.title : FONT_SIZES.lead,
  children,
}: Props): ReactElement {
  return (
    <AppText role="heading" aria-level={level} bold size={size} style={flexStyles.shrink}>
      {children}
    </AppText>
  );
}
