import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoom } from '@/hooks/useRoom';
import { ROUND, TYPE, useLook } from '@/theme';

import { arrange } from './arrange';

const LEAST_EMS = 13;

/** An icon on a pale disc. It gives way where large text needs the room. */
export function Roundel({
  icon: Icon,
  size = 40,
}: {
  readonly icon: LucideIcon;
  readonly size?: number;
}): ReactElement | null {
  const { palette, sized } = useLook();
  if (useRoom() < LEAST_EMS * sized(TYPE.body)) return null;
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
