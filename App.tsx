import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from './src/navigation/AppRoot';
import { deviceSpeech } from './src/services/speech/deviceSpeech';
import { deviceStorage } from './src/services/storage/deviceStorage';

void preventAutoHideAsync();

export default function App(): ReactElement {
  return <AppRoot storage={deviceStorage} speechEngine={deviceSpeech} />;
}
