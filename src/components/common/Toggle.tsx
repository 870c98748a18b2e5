import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SIZES, RADII, useAppTheme } from '@/theme';

import { AppText } from './AppText';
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
  const { palette } = useAppTheme();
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
        {helper && (
          <AppText size={FONT_SIZES.small} colour="quiet">
            {helper}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          on && styles.on,
          { backgroundColor: on ? palette.accent : palette.edge },
        ]}
      >
        <View style={[flexStyles.middle, styles.knob, { backgroundColor: palette.switchKnob }]}>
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
