import { useMemo } from 'react';
import { Animated, Platform } from 'react-native';

import { MOTION } from '@/theme';

import { usePrefersReducedMotion } from './usePrefersReducedMotion';

export interface Slide {
  readonly offset: Animated.Value;
  springBack(): void;
}

/** How far something has been dragged from its place. */
export function useSlide(): Slide {
  const reducedMotion = usePrefersReducedMotion();
  return useMemo(() => {
    const offset = new Animated.Value(0);
    const spring = { toValue: 0, useNativeDriver: Platform.OS !== 'web', ...MOTION.snap };
    return {
      offset,
      springBack: () =>
        reducedMotion ? offset.setValue(0) : Animated.spring(offset, spring).start(),
    };
  }, [reducedMotion]);
}
