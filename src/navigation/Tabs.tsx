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
import { useStore } from 'zustand';

import { flexStyles } from '@/components/common';
import { KeypadDock } from '@/components/keypad/KeypadDock';
import { AvailableWidthContext, useWindowLayout } from '@/hooks/useLayout';
import { type TabName, TABS } from '@/routes';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { useStoreApi, useStoreSelector } from '@/store';
import { createFieldFocus, dockedKeypad } from '@/store/fieldFocus';

import { lazyScreen, loadLazyScreens } from './lazyScreen';
import { RAIL_WIDTH, TabBar } from './TabBar';
import { TabStore } from './TabStore';

const SCREENS: Readonly<Record<TabName, ComponentType>> = {
  calculator: CalculatorScreen,
  time: lazyScreen('TimeScreen'),
  percent: lazyScreen('PercentScreen'),
  history: lazyScreen('HistoryScreen'),
  settings: lazyScreen('SettingsScreen'),
};

/** The wait before a hidden tab is built: after the one before it, and after a key. */
const BUILD_PAUSE_MS = 400;
const TYPING_PAUSE_MS = 1000;

const TabScreen = memo(function TabScreen({ tab }: { readonly tab: TabName }): ReactElement {
  const Content = SCREENS[tab];
  return <Content />;
});

export function Tabs(): ReactElement {
  const { shape, width } = useWindowLayout();
  const current = useStoreSelector((state) => state.tab);
  const store = useStoreApi();
  const { openTab } = store.getState();
  const [opened, setOpened] = useState<readonly TabName[]>([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  // Each tab has its own dock, so that the keypad takes no room from the hidden ones.
  const [focuses] = useState(() =>
    Object.fromEntries(TABS.map((tab) => [tab, createFieldFocus()]))
  );
  const docked = Boolean(useStore(focuses[current], dockedKeypad));
  useEffect(() => focuses[current].getState().leaveField, [focuses, current]);
  const widthOf = (tab: TabName): number =>
    shape === 'side' && !(docked && tab === current) ? width - RAIL_WIDTH : width;

  // Building a tab takes far longer than showing it, so they are built ahead, while nobody types.
  useEffect(() => {
    const next = TABS.find((tab) => !opened.includes(tab));
    if (!next) return undefined;
    const build = (): void => setOpened((built) => [...new Set([...built, next])]);
    // If the network drops before they arrive, the calculator must carry on undisturbed.
    const buildIn = (pause: number): ReturnType<typeof setTimeout> =>
      setTimeout(async () => (await loadLazyScreens()) && startTransition(build), pause);
    let timer = buildIn(BUILD_PAUSE_MS);
    const unsubscribe = store.subscribe(({ calculator, fieldInputs }, before) => {
      if (calculator === before.calculator && fieldInputs === before.fieldInputs) return;
      clearTimeout(timer);
      timer = buildIn(TYPING_PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [opened, store]);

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
      <View style={flexStyles.fill}>
        {opened.map((tab) => (
          <View
            key={tab}
            aria-hidden={tab !== current}
            collapsable={false}
            style={[StyleSheet.absoluteFill, tab !== current && styles.away]}
          >
            <TabStore tab={tab}>
              <AvailableWidthContext value={widthOf(tab)}>
                <KeypadDock focus={focuses[tab]}>
                  <TabScreen tab={tab} />
                </KeypadDock>
              </AvailableWidthContext>
            </TabStore>
          </View>
        ))}
      </View>
      {!docked && <TabBar />}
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
