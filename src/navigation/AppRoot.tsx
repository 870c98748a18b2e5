/** The whole app over a given storage and speech engine. Nothing is drawn until saved data is read. */
import { NavigationBar } from 'expo-navigation-bar';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Announcer, flexStyles, ScreenErrorBoundary } from '@/components/common';
import { useThemeFromSettings, useTranslatorFromSettings } from '@/hooks/useAppSettings';
import { AvailableWidthContext, useWindowLayout } from '@/hooks/useLayout';
import { ReducedMotionContext, useDeviceReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { SpeechContext } from '@/hooks/useSpeech';
import { I18nContext } from '@/i18n';
import { afterPaint, registerServiceWorker } from '@/services/device';
import { SpeechController, type SpeechEngine } from '@/services/speech';
import type { KeyValueStorage } from '@/services/storage';
import { createSumlightStore, StoreContext, useStoreApi } from '@/store';
import { AppThemeContext, useAppTheme } from '@/theme';

import { RootStack } from './RootStack';

/** Keeps every screen clear of the system bars and the keyboard. */
function AppShell(): ReactElement {
  const { palette, isDark } = useAppTheme();
  const barIcons = isDark ? 'light' : 'dark';
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const { checkedHistory } = useStoreApi().getState();
  useEffect(() => {
    hide();
    afterPaint(registerServiceWorker);
    afterPaint(() => afterPaint(checkedHistory));
  }, [checkedHistory]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[flexStyles.fill, { backgroundColor: palette.page }]}
    >
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <View role="main" style={[flexStyles.fill, clear]}>
        <AvailableWidthContext value={useWindowLayout().width}>
          <I18nContext value={useTranslatorFromSettings()}>
            <ScreenErrorBoundary>
              <ReducedMotionContext value={useDeviceReducedMotion()}>
                <RootStack />
              </ReducedMotionContext>
            </ScreenErrorBoundary>
            <Announcer />
          </I18nContext>
        </AvailableWidthContext>
      </View>
    </KeyboardAvoidingView>
  );
}

function ThemeGate(): ReactElement | null {
  const theme = useThemeFromSettings();

  return (
    theme && (
      <AppThemeContext value={theme}>
        <AppShell />
      </AppThemeContext>
    )
  );
}

interface Props {
  readonly storage: KeyValueStorage;
  readonly speechEngine: SpeechEngine;
}

export function AppRoot({ storage, speechEngine }: Props): ReactElement {
  const [store] = useState(() => createSumlightStore(storage));
  const [speechController] = useState(() => new SpeechController(speechEngine));
  const loaded = useStore(store, (state) => state.loaded);

  useEffect(() => {
    const { load } = store.getState();
    void load();
    return storage.watch?.(load);
  }, [store, storage]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreContext value={store}>
        <SpeechContext value={speechController}>{loaded && <ThemeGate />}</SpeechContext>
      </StoreContext>
    </SafeAreaProvider>
  );
}
