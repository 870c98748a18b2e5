/** The root screen. A tab is built when it is first opened, and then keeps what was typed in it. */
import { useFocusEffect } from '@react-navigation/native';
import {
  type ComponentType,
  createElement,
  lazy,
  memo,
  type ReactElement,
  Suspense,
  useCallback,
  useState,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { RoomScope, useStage } from '@/hooks/useRoom';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { PercentScreen } from '@/screens/PercentScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TimeScreen } from '@/screens/TimeScreen';
import { useSumlight } from '@/store';
import type { TabName } from '@/types/routes';

import { RAIL_WIDTH, TabBar } from './TabBar';

// History brings the gesture library, which stays off the start-up path.
const HistoryScreen = lazy(() => import('@/screens/HistoryScreen'));

// Functions, so that a screen's module does not run until its tab is opened.
const SCREENS: Readonly<Record<TabName, () => ComponentType>> = {
  calculator: () => CalculatorScreen,
  time: () => TimeScreen,
  percent: () => PercentScreen,
  history: () => HistoryScreen,
  settings: () => SettingsScreen,
};

const TabScreen = memo(function TabScreen({ tab }: { readonly tab: TabName }): ReactElement {
  return <Suspense>{createElement(SCREENS[tab]())}</Suspense>;
});

export function Tabs(): ReactElement {
  const { shape, width } = useStage();
  const current = useSumlight((state) => state.tab);
  const openTab = useSumlight((state) => state.openTab);
  const [opened, setOpened] = useState<readonly TabName[]>([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  // Android's Back goes to the calculator before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || current === 'calculator') return undefined;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        openTab('calculator');
        return true;
      });
      return () => listening.remove();
    }, [current, openTab])
  );

  return (
    <View style={[arrange.fill, shape === 'side' && styles.sideways]}>
      <RoomScope value={shape === 'side' ? width - RAIL_WIDTH : width}>
        {opened.map((tab) => (
          <View key={tab} style={tab === current ? arrange.fill : arrange.hidden}>
            <TabScreen tab={tab} />
          </View>
        ))}
      </RoomScope>
      <TabBar />
    </View>
  );
}

const styles = StyleSheet.create({ sideways: { flexDirection: 'row-reverse' } });
