/** The root screen. Once a tab is built it stays, so it keeps its answer and its place. */
import { useFocusEffect } from '@react-navigation/native';
import {
  type ComponentType,
  memo,
  type ReactElement,
  startTransition,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import { AvailableWidthContext, useWindowLayout } from '@/hooks/useLayout';
import { type TabName, TABS } from '@/routes';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { useStoreApi, useStoreSelector } from '@/store';

import { lazyScreen, loadLazyScreens } from './lazyScreen';
import { RAIL_WIDTH, TabBar } from './TabBar';

const SCREENS: Readonly<Record<TabName, ComponentType>> = {
  calculator: CalculatorScreen,
  time: lazyScreen('TimeScreen'),
  percent: lazyScreen('PercentScreen'),
  history: lazyScreen('HistoryScreen'),
  settings: lazyScreen('SettingsScreen'),
};

const BUILD_PAUSE_MS = 400;

const TabScreen = memo(function TabScreen({ tab }: { readonly tab: TabName }): ReactElement {
  const Content = SCREENS[tab];
  return <Content />;
});

export function Tabs(): ReactElement {
  const { shape, width } = useWindowLayout();
  const current = useStoreSelector((state) => state.tab);
  const { openTab } = useStoreApi().getState();
  const [opened, setOpened] = useState<readonly TabName[]>([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  // The other tabs are built one by one in the background, so that opening one only shows it.
  useEffect(() => {
    const next = TABS.find((tab) => !opened.includes(tab));
    if (!next) return undefined;
    const build = (): void => setOpened((built) => [...new Set([...built, next])]);
    // If the network drops before they arrive, the calculator must carry on undisturbed.
    const arrived = loadLazyScreens();
    const timer = setTimeout(async () => (await arrived) && startTransition(build), BUILD_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [opened]);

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
    <View style={[flexStyles.fill, shape === 'side' && styles.sideways]}>
      <AvailableWidthContext value={shape === 'side' ? width - RAIL_WIDTH : width}>
        <View style={flexStyles.fill}>
          {opened.map((tab) => (
            <View
              key={tab}
              aria-hidden={tab !== current}
              collapsable={false}
              style={[StyleSheet.absoluteFill, tab !== current && styles.away]}
            >
              <TabScreen tab={tab} />
            </View>
          ))}
        </View>
      </AvailableWidthContext>
      <TabBar />
    </View>
  );
}

const styles = StyleSheet.create({
  away: Platform.select<object>({
    // A browser keeps the layout of what is hidden this way, so it shows again at once.
    web: { contentVisibility: 'hidden', zIndex: -1 },
    // Under `display: 'none'` a phone has no views, so History's swipes could not attach.
    default: { opacity: 0, pointerEvents: 'none' },
  }),
  sideways: { flexDirection: 'row-reverse' },
});
