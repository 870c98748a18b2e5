import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { type SpeechText, useSpeech } from '@/hooks/useSpeech';

import { type ButtonProps, IconButton } from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  readonly speechText: SpeechText;
}

export function ReadButton({ speechText, ...button }: Props): ReactElement {
  const speech = useSpeech();
  return <IconButton icon={Volume2} onPress={() => speech.speakNow(speechText)} {...button} />;
}
