/** The whole app over a given storage and speech engine. Nothing is drawn until saved data is read. */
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

import { Announcer } from '@/components/common/Announcer';
import { arrange } from '@/components/common/arrange';
import { SafetyNet } from '@/components/common/SafetyNet';
import { useChosenLook, useChosenWording } from '@/hooks/useChoices';
import { RoomScope, useStage } from '@/hooks/useRoom';
import { StillScope, useDeviceStillness } from '@/hooks/useStillness';
import { ReaderScope } from '@/hooks/useVoice';
import { WordingScope } from '@/i18n';
import { afterPaint, keepForOffline } from '@/services/device';
import { Reader, type Speaker } from '@/services/speech';
import type { Shelf } from '@/services/storage';
import { storeOver, StoreScope } from '@/store';
import { LookScope, useLook } from '@/theme';

import { Screens } from './Screens';

/** Keeps every screen clear of the system bars and the keyboard. */
function Frame(): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  useEffect(() => {
    hide();
    afterPaint(keepForOffline);
  }, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[arrange.fill, { backgroundColor: useLook().palette.page }]}
    >
      <StatusBar style="dark" />
      <View role="main" style={[arrange.fill, clear]}>
        <RoomScope value={useStage().width}>
          <WordingScope value={useChosenWording()}>
            <SafetyNet>
              <StillScope value={useDeviceStillness()}>
                <Screens />
              </StillScope>
            </SafetyNet>
            <Announcer />
          </WordingScope>
        </RoomScope>
      </View>
    </KeyboardAvoidingView>
  );
}

function Dressed(): ReactElement | null {
  const look = useChosenLook();

  return (
    look && (
      <LookScope value={look}>
        <Frame />
      </LookScope>
    )
  );
}

interface Props {
  readonly shelf: Shelf;
  readonly speaker: Speaker;
}

export function Sumlight({ shelf, speaker }: Props): ReactElement {
  const [store] = useState(() => storeOver(shelf));
  const [reader] = useState(() => new Reader(speaker));
  const loaded = useStore(store, (state) => state.loaded);

  useEffect(() => {
    const { load } = store.getState();
    void load();
    return shelf.watch?.(load);
  }, [store, shelf]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreScope value={store}>
        <ReaderScope value={reader}>{loaded && <Dressed />}</ReaderScope>
      </StoreScope>
    </SafeAreaProvider>
  );
}
