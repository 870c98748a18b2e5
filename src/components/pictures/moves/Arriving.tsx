/** The one motion of a move: what is new fades in, and slides or grows into its place. */
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { MOTION } from '@/theme';

import type { Point } from '../paths';

const FAINTEST = 0.25;

interface Props extends PropsWithChildren {
  /** Where its centre starts, from its place, and how large it starts. */
  readonly offset?: Point;
  readonly scale?: number;
  readonly style: StyleProp<ViewStyle>;
}

function Springing({ offset = [0, 0], scale = 1, style, children }: Props): ReactElement {
  const [{ progress, motion }] = useState(() => {
    const value = new Animated.Value(0);
    const between = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      value.interpolate({ inputRange: [0, 1], outputRange });
    const transform = [
      { translateX: between(offset[0], 0) },
      { translateY: between(offset[1], 0) },
      { scale: between(scale, 1) },
    ];
    return { progress: value, motion: { opacity: between(FAINTEST, 1), transform } };
  });
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const spring = Animated.spring(progress, { toValue: 1, useNativeDriver, ...MOTION.arrive });
    spring.start();
    return () => spring.stop();
  }, [progress]);
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

/** It moves once, when it is mounted, so give it a key that changes with what it holds. */
export function Arriving(props: Props): ReactElement {
  if (usePrefersReducedMotion()) return <View style={props.style}>{props.children}</View>;
  return <Springing {...props} />;
}
