import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { LOGO } from '@/theme/logo';

export function Logo(): ReactElement {
  return (
    <Svg width={64} height={64} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={LOGO.colours.square} />
      <Circle {...LOGO.sun} fill={LOGO.colours.sun} />
      {LOGO.bars.map((bar) => (
        <Rect key={bar.x} {...bar} fill={LOGO.colours.bars} />
      ))}
    </Svg>
  );
}
