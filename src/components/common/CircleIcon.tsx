import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useLayout';
import { RADII, useAppTheme } from '@/theme';

import { flexStyles } from './flexStyles';

/** The narrowest window that has room for it, in ems of body text. */
const LEAST_EMS = 15;

interface Props {
  readonly icon: LucideIcon;
  readonly size?: number;
}

/** An icon on a pale disc. It gives way where large text needs the room. */
export function CircleIcon({ icon: Icon, size = 40 }: Props): ReactElement | null {
  const { palette, scaleFont } = useAppTheme();
  if (useWindowLayout().width < LEAST_EMS * scaleFont('body')) return null;
  const disc = { width: size, height: size, borderRadius: RADII.pill };
  return (
    <View style={[flexStyles.middle, disc, { backgroundColor: palette.accentSoft }]}>
      <Icon size={size * 0.55} color={palette.accent} />
    </View>
  );
}
