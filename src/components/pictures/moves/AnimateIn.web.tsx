/** On the web, Animated renders again for every frame. The browser's own animation needs no script. */
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { AnimateInProps } from './AnimateIn';

/** Follows the spring `MOTION.arrive`. */
const TIMING = { duration: 380, easing: 'cubic-bezier(0.25, 0.1, 0.2, 1)' };

export function AnimateIn({ from, ...view }: AnimateInProps): ReactElement {
  const ref = useRef<View>(null);
  const [start] = useState(from);
  useLayoutEffect(() => {
    const { opacity, x, y, scale } = start;
    const transform = [`translate(${x}px, ${y}px) scale(${scale})`, 'none'];
    (ref.current as unknown as HTMLElement).animate({ opacity: [opacity, 1], transform }, TIMING);
  }, [start]);
  return <View ref={ref} {...view} />;
}
