import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND, TYPE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Tap } from './Tap';

interface Props {
  readonly label: string;
  /** Says the present state. */
  readonly helper?: string;
  readonly on: boolean;
  readonly onChange: (on: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, helper, on, onChange }: Props): ReactElement {
  const { palette } = useLook();
  return (
    <Tap
      role="switch"
      aria-checked={on}
      label={label}
      onPress={() => onChange(!on)}
      style={arrange.row}
    >
      <View style={arrange.fill}>
        <Print>{label}</Print>
        {helper && (
          <Print size={TYPE.small} tone="quiet">
            {helper}
          </Print>
        )}
      </View>
      <View
        style={[
          styles.track,
          on && styles.on,
          { backgroundColor: on ? palette.accent : palette.edge },
        ]}
      >
        <View style={[arrange.middle, styles.knob, { backgroundColor: palette.onAccent }]}>
          {on && <Check size={16} strokeWidth={3} color={palette.accent} />}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: ROUND.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: ROUND.pill },
});
