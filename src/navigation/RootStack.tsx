/** The stack: the welcome page until it is done, then the tabs with screens pushed over them. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { KeypadDock } from '@/components/keypad/KeypadDock';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { useSetting } from '@/hooks/useSetting';
import type { Routes } from '@/routes';
import { LetMeTryScreen } from '@/screens/LetMeTryScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { WorkingsScreen } from '@/screens/WorkingsScreen';
import { backButtonLinking } from '@/services/device';
import { useAppTheme } from '@/theme';

import { ForwardGuard } from './ForwardGuard';
import { lazyScreen } from './lazyScreen';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const Meaning = lazyScreen('NumberMeaningScreen');
const Everyday = lazyScreen('EverydayScreen');
const WhichSum = lazyScreen('WhichSumScreen');
const EverydayQuestion = lazyScreen('EverydayQuestionScreen');

/** Without this the web loads the library's own header at start-up, only to hide it. */
const noHeader = (): null => null;

export function RootStack(): ReactElement {
  const { palette, isDark } = useAppTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const [onboarded] = useSetting('onboarded');
  const animation = usePrefersReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      linking={backButtonLinking}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      <Navigator
        screenOptions={{ headerShown: false, header: noHeader, animation }}
        screenLayout={({ children }) => (
          <ForwardGuard>
            <KeypadDock>{children}</KeypadDock>
          </ForwardGuard>
        )}
      >
        {onboarded ? (
          <>
            {/* Each tab has a dock of its own. */}
            <Screen name="Tabs" component={Tabs} layout={({ children }) => children} />
            <Screen name="Workings" getComponent={() => WorkingsScreen} />
            <Screen name="Solve" getComponent={() => WorkingsScreen} />
            <Screen name="LetMeTry" getComponent={() => LetMeTryScreen} />
            <Screen name="Meaning" component={Meaning} />
            <Screen name="Everyday" component={Everyday} />
            <Screen name="WhichSum" component={WhichSum} />
            <Screen name="EverydayQuestion" component={EverydayQuestion} />
          </>
        ) : (
          <Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
      </Navigator>
    </NavigationContainer>
  );
}
