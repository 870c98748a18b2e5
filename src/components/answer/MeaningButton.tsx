import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/common';
import { useTranslator } from '@/i18n';
import type { Routes } from '@/routes';

type Meant = Routes['Meaning']['number'];

interface Props extends Omit<ButtonProps, 'label' | 'onPress'> {
  readonly number: Meant | (() => Meant);
}

export function MeaningButton({ number, ...button }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      testID="open-meaning"
      icon={Search}
      label={useTranslator().t('answer.meaning')}
      onPress={() =>
        navigation.navigate('Meaning', { number: typeof number === 'function' ? number() : number })
      }
      {...button}
    />
  );
}
