import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAvailableWidth } from '@/hooks/useLayout';
import { FONT_SIZES, RADII, useAppTheme } from '@/theme';

import { flexStyles } from './flexStyles';

const LEAST_EMS = 13;

/** An icon on a pale disc. It gives way where large text needs the room. */
export function CircleIcon({
  icon: Icon,
  size = 40,
}: {
  readonly icon: LucideIcon;
  readonly size?: number;
}): ReactElement | null {
  const { palette, scaleFont } = useAppTheme();
  if (useAvailableWidth() < LEAST_EMS * scaleFont(FONT_SIZES.body)) return null;
  return (
    <View
      style={[
        flexStyles.middle,
        {
          width: size,
          height: size,
          borderRadius: RADII.pill,
          backgroundColor: palette.accentSoft,
        },
      ]}
    >
      <Icon size={size * 0.55} color={palette.accent} />
    </View>
  );
}
