import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { Sumlight } from '@/navigation/Sumlight';
import { deviceSpeaker } from '@/services/speech/deviceSpeaker';
import { deviceShelf } from '@/services/storage/deviceShelf';

void preventAutoHideAsync();

export default function App(): ReactElement {
  return <Sumlight shelf={deviceShelf} speaker={deviceSpeaker} />;
}
