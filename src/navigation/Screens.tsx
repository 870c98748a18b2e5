/** The stack: the welcome page until it is done, then the tabs with screens pushed over them. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useStillness } from '@/hooks/useStillness';
import { ErrandScreen } from '@/screens/ErrandScreen';
import { EverydayScreen } from '@/screens/EverydayScreen';
import { MeaningScreen } from '@/screens/MeaningScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { WorkingsScreen } from '@/screens/WorkingsScreen';
import { backButtonLinking } from '@/services/device';
import { useLook } from '@/theme';
import type { Routes } from '@/types/routes';

import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export function Screens(): ReactElement {
  const { palette } = useLook();
  const [onboarded] = useSetting('onboarded');
  const animation = useStillness() ? 'none' : 'default';
  return (
    <NavigationContainer
      linking={backButtonLinking}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
    >
      <Navigator screenOptions={{ headerShown: false, animation }}>
        {onboarded ? (
          <>
            <Screen name="Tabs" getComponent={() => Tabs} />
            <Screen name="Workings" getComponent={() => WorkingsScreen} />
            <Screen name="Solve" getComponent={() => WorkingsScreen} />
            <Screen name="Meaning" getComponent={() => MeaningScreen} />
            <Screen name="Everyday" getComponent={() => EverydayScreen} />
            <Screen name="Errand" getComponent={() => ErrandScreen} />
          </>
        ) : (
          <Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
      </Navigator>
    </NavigationContainer>
  );
}
