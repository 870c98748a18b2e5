/** A view that springs into its place when it is mounted, off the JavaScript thread. */
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { MOTION } from '@/theme';

export interface AnimateInProps extends Pick<ViewProps, 'style' | 'children'> {
  readonly from: Readonly<Record<'opacity' | 'x' | 'y' | 'scale', number>>;
}

export function AnimateIn({ from, style, children }: AnimateInProps): ReactElement {
  const [{ progress, motion }] = useState(() => {
    const value = new Animated.Value(0);
    const between = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      value.interpolate({ inputRange: [0, 1], outputRange });
    const transform = [
      { translateX: between(from.x, 0) },
      { translateY: between(from.y, 0) },
      { scale: between(from.scale, 1) },
    ];
    return { progress: value, motion: { opacity: between(from.opacity, 1), transform } };
  });
  useEffect(() => {
    const spring = Animated.spring(progress, {
      toValue: 1,
      useNativeDriver: true,
      ...MOTION.arrive,
    });
    spring.start();
    return () => spring.stop();
  }, [progress]);
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
