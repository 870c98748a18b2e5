/** The greeting, the display and the keys, arranged for the shape of the window. */
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Pane } from '@/components/common';
import { Display } from '@/components/display/Display';
import { Keypad } from '@/components/keypad/Keypad';
import { StepsBeside } from '@/components/workings/StepsBeside';
import { WorkingsWarmUp } from '@/components/workings/WorkingsWarmUp';
import { useCalculator } from '@/hooks/useCalculator';
import { useWindowLayout } from '@/hooks/useLayout';
import { SPACE } from '@/theme';

/** Of the window's height, when the keys are under the display. */
const KEYS_SHARE = 0.5;
/** Of the screen's width. The rest is for the steps, or for the keys of a phone on its side. */
const DISPLAY_SHARES = { tall: 1, wide: 0.58, side: 0.42 };

export function CalculatorScreen(): ReactElement {
  const { shape, height } = useWindowLayout();
  const actions = useCalculator(shape === 'wide');
  const share = DISPLAY_SHARES[shape];
  const onSide = shape === 'side';

  const keys = (
    <ScrollView
      alwaysBounceVertical={false}
      style={!onSide && styles.below}
      contentContainerStyle={styles.keys}
    >
      <Keypad height={onSide ? height - SPACE.base : height * KEYS_SHARE} onKey={actions.press} />
    </ScrollView>
  );
  return (
    <View style={styles.split}>
      <Pane share={share} style={onSide && styles.lifted}>
        <Display actions={actions} />
        {!onSide && keys}
      </Pane>
      {share < 1 && <Pane share={1 - share}>{onSide ? keys : <StepsBeside />}</Pane>}
      {Platform.OS === 'web' && <WorkingsWarmUp />}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  lifted: { paddingBottom: SPACE.tight },
  // The keys scroll only in a window too small to hold them at a size that can be tapped.
  below: { flexGrow: 0 },
  keys: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: SPACE.hair },
});
