/** The greeting, the display and the keys, arranged for the shape of the window. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Display } from '@/components/display/Display';
import { Keypad } from '@/components/keypad/Keypad';
import { StepsBeside } from '@/components/workings/StepsBeside';
import { useCalculator } from '@/hooks/useCalculator';
import { AvailableWidthContext, useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { SPACE } from '@/theme';

/** Of the window: the keys' height when upright, and the width of their side when it is split. */
const KEYS_SHARE = 0.5;
const SPLIT_SHARE = 0.58;

export function CalculatorScreen(): ReactElement {
  const { shape, height } = useWindowLayout();
  const availableWidth = useAvailableWidth();
  const actions = useCalculator(shape === 'wide');
  const keysWidth = shape === 'tall' ? availableWidth : Math.round(availableWidth * SPLIT_SHARE);
  const otherWidth = availableWidth - keysWidth;
  const onSide = shape === 'side';
  const mainWidth = onSide ? otherWidth : keysWidth;

  const keys = (
    <AvailableWidthContext value={keysWidth - 2 * SPACE.hair}>
      <ScrollView
        alwaysBounceVertical={false}
        style={!onSide && styles.below}
        contentContainerStyle={styles.keys}
      >
        <Keypad height={onSide ? height - SPACE.base : height * KEYS_SHARE} onKey={actions.press} />
      </ScrollView>
    </AvailableWidthContext>
  );
  return (
    <View style={styles.split}>
      <View style={[{ width: mainWidth }, onSide && styles.lifted]}>
        <AvailableWidthContext value={mainWidth - 2 * SPACE.tight}>
          <Display actions={actions} />
        </AvailableWidthContext>
        {!onSide && keys}
      </View>
      {onSide && keys}
      {shape === 'wide' && (
        <AvailableWidthContext value={otherWidth}>
          <StepsBeside />
        </AvailableWidthContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  lifted: { paddingBottom: SPACE.tight },
  // The keys scroll only in a window too small to hold them at a size that can be tapped.
  below: { flexGrow: 0 },
  keys: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACE.hair },
});
