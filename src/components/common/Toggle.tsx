import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useAppTheme } from '@/theme';

import { AppText, Caption } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable } from './LabelledPressable';

interface Props {
  readonly label: string;
  /** Says the present state. */
  readonly helper?: string;
  readonly on: boolean;
  readonly onChange: (on: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, helper, on, onChange }: Props): ReactElement {
  const { palette, boxColours } = useAppTheme();
  return (
    <LabelledPressable
      role="switch"
      aria-checked={on}
      label={label}
      onPress={() => onChange(!on)}
      style={flexStyles.row}
    >
      <View style={flexStyles.fill}>
        <AppText>{label}</AppText>
        {helper && <Caption>{helper}</Caption>}
      </View>
      <View style={[styles.track, on && styles.on, boxColours(on ? 'accent' : 'edge')]}>
        <View style={[flexStyles.middle, styles.knob, boxColours('switchKnob')]}>
          {on && <Check size={16} strokeWidth={3} color={palette.accent} />}
        </View>
      </View>
    </LabelledPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: RADII.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: RADII.pill },
});
