import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useLook } from '@/theme';
import { EMBLEM } from '@/theme/emblem';

export function Emblem({ size }: { readonly size: number }): ReactElement {
  const { palette } = useLook();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={palette.accent} />
      <Circle {...EMBLEM.sun} fill={palette.working} />
      {EMBLEM.bars.map((bar) => (
        <Rect key={bar.x} {...bar} fill={palette.onAccent} />
      ))}
    </Svg>
  );
}
