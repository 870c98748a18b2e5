import type { ReactElement } from 'react';

import { useRoom } from '@/hooks/useRoom';
import { TYPE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';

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
  size = level === 1 ? TYPE.title : TYPE.lead,
  beside = 0,
}: Props): ReactElement {
  const points = Math.max(TYPE.body, useLook().fitted(children, size, useRoom() - beside));
  return (
    <Print role="heading" aria-level={level} strong points={points} style={arrange.shrink}>
      {children}
    </Print>
  );
}
