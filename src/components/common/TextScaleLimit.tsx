import type { PropsWithChildren, ReactElement } from 'react';

import { AppThemeContext, useAppTheme } from '@/theme';

interface Props extends PropsWithChildren {
  readonly most: number;
}

/** Holds large text back, where the user would otherwise lose sight of something that they need. */
export function TextScaleLimit({ most, children }: Props): ReactElement {
  return <AppThemeContext value={useAppTheme().scaledUpTo(most)}>{children}</AppThemeContext>;
}
