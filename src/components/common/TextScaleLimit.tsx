import type { ReactElement, ReactNode } from 'react';

import { LookScope, useLook } from '@/theme';

interface Props {
  readonly most: number;
  readonly children: ReactNode;
}

/** Holds large text back, where the user would otherwise lose sight of something that they need. */
export function TextScaleLimit({ most, children }: Props): ReactElement {
  return <LookScope value={useLook().scaledUpTo(most)}>{children}</LookScope>;
}
