/** The greeting, the display and the keys, arranged for the shape of the window. */
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Print } from '@/components/common/Print';
import { Display } from '@/components/display/Display';
import { Keys } from '@/components/keypad/Keys';
import { StepsBeside } from '@/components/workings/StepsBeside';
import { useCalculator } from '@/hooks/useCalculator';
import { RoomScope, useRoom, useStage } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { SPACE, TARGET, TYPE, useLook } from '@/theme';

/** Of the window: the keys' height when upright, and the width of their side when it is split. */
const KEYS_SHARE = 0.5;
const SPLIT_SHARE = 0.58;
const COMPACT_BELOW = 700;

function Greeting(): ReactElement {
  const { t } = useWording();
  const { widthOf, sized } = useLook();
  const navigation = useNavigation();
  const room = useRoom() - 2 * SPACE.tight - TARGET;
  const greeting = useSetting('greeting')[0].trim() || t('calculator.hello');
  const label = t('everyday.title');
  const beside = room - widthOf(label, sized(TYPE.body));
  const iconOnly = widthOf(greeting, TYPE.body) > beside;
  const fitting = Math.floor(
    ((iconOnly ? room : beside) * TYPE.body) / widthOf(greeting, TYPE.body)
  );
  return (
    <View style={[arrange.row, styles.greeting]}>
      <Print
        role="heading"
        aria-level={1}
        strong
        points={Math.max(TYPE.small, Math.min(sized(TYPE.lead), fitting))}
        style={arrange.fill}
      >
        {greeting}
      </Print>
      <Button
        kind="bare"
        icon={Lightbulb}
        iconOnly={iconOnly}
        label={label}
        onPress={() => navigation.navigate('Everyday')}
      />
    </View>
  );
}

export function CalculatorScreen(): ReactElement {
  const { shape, height } = useStage();
  const room = useRoom();
  const actions = useCalculator(shape === 'wide');
  const keysWidth = shape === 'tall' ? room : Math.round(room * SPLIT_SHARE);
  const otherWidth = room - keysWidth;
  const onSide = shape === 'side';
  const mainWidth = onSide ? otherWidth : keysWidth;

  const keys = (
    <RoomScope value={keysWidth - 2 * SPACE.hair}>
      <ScrollView
        alwaysBounceVertical={false}
        style={!onSide && styles.below}
        contentContainerStyle={styles.keys}
      >
        <Keys height={onSide ? height - SPACE.base : height * KEYS_SHARE} onKey={actions.press} />
      </ScrollView>
    </RoomScope>
  );
  return (
    <View style={styles.split}>
      <View style={{ width: mainWidth }}>
        <RoomScope value={mainWidth - 2 * SPACE.tight}>
          <Greeting />
          <View style={[styles.display, onSide && styles.lifted]}>
            <Display actions={actions} compact={!onSide && height < COMPACT_BELOW} />
          </View>
        </RoomScope>
        {!onSide && keys}
      </View>
      {onSide && keys}
      {shape === 'wide' && (
        <RoomScope value={otherWidth}>
          <StepsBeside />
        </RoomScope>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  greeting: { paddingHorizontal: SPACE.base },
  display: { flex: 1, minHeight: 96, paddingHorizontal: SPACE.tight },
  lifted: { paddingBottom: SPACE.tight },
  // The keys scroll only in a window too small to hold them at a size that can be tapped.
  below: { flexGrow: 0 },
  keys: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACE.hair },
});
