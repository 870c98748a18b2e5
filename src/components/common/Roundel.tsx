import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROUND, useLook } from '@/theme';

import { arrange } from './arrange';

/** An icon on a pale disc. */
export function Roundel({
  icon: Icon,
  size = 40,
}: {
  readonly icon: LucideIcon;
  readonly size?: number;
}): ReactElement {
  const { palette } = useLook();
  return (
    <View
      style={[
        arrange.middle,
        { width: size, height: size, borderRadius: ROUND.pill, backgroundColor: palette.wash },
      ]}
    >
      <Icon size={size * 0.55} color={palette.accent} />
    </View>
  );
}
