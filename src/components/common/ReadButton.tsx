import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { type Script, useVoice } from '@/hooks/useVoice';

import { Button, type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  readonly script: Script;
}

export function ReadButton({ script, ...button }: Props): ReactElement {
  const voice = useVoice();
  return (
    <Button kind="bare" iconOnly icon={Volume2} onPress={() => voice.read(script)} {...button} />
  );
}
