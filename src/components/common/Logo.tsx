import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';
import { LOGO } from '@/theme/logo';

export function Logo({ size }: { readonly size: number }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={palette.accent} />
      <Circle {...LOGO.sun} fill={palette.stepHighlight} />
      {LOGO.bars.map((bar) => (
        <Rect key={bar.x} {...bar} fill={palette.onAccent} />
      ))}
    </Svg>
  );
}
