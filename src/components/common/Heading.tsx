import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { FONT_SIZES, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';

interface Props {
  readonly children: string;
  readonly level: 1 | 2;
  readonly size?: number;
  /** The width taken by whatever shares its row. */
  readonly beside?: number;
}

/** A heading shrinks before it would break a word. */
export function Heading({
  children,
  level,
  size = level === 1 ? FONT_SIZES.title : FONT_SIZES.lead,
  beside = 0,
}: Props): ReactElement {
  const points = Math.max(
    FONT_SIZES.body,
    useAppTheme().shrinkToFit(children, size, useAvailableWidth() - beside)
  );
  return (
    <AppText role="heading" aria-level={level} bold points={points} style={flexStyles.shrink}>
      {children}
    </AppText>
  );
}
