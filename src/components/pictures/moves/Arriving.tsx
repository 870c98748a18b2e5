/** The one motion of a move: what is new fades in, and slides or grows into its place. */
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';

import type { Point } from '../paths';
import { AnimateIn } from './AnimateIn';

const FAINTEST = 0.25;

interface Props extends PropsWithChildren {
  /** Where its centre starts, from its place, and how large it starts. */
  readonly offset?: Point;
  readonly scale?: number;
  readonly style: StyleProp<ViewStyle>;
}

/** It moves once, when it is mounted, so give it a key that changes with what it holds. */
export function Arriving({ offset: [x, y] = [0, 0], scale = 1, ...view }: Props): ReactElement {
  if (usePrefersReducedMotion()) return <View {...view} />;
  return <AnimateIn from={{ opacity: FAINTEST, x, y, scale }} {...view} />;
}
