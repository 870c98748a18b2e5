import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { type SpeechText, useSpeech } from '@/hooks/useSpeech';

import { Button, type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  readonly speechText: SpeechText;
}

export function ReadButton({ speechText, ...button }: Props): ReactElement {
  const speech = useSpeech();
  return (
    <Button
      kind="bare"
      iconOnly
      icon={Volume2}
      onPress={() => speech.speakNow(speechText)}
      {...button}
    />
  );
}
