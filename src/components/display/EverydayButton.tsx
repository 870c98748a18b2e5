import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/common';
import { useTranslator } from '@/i18n';

export function EverydayButton(button: Omit<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      kind="bare"
      icon={Lightbulb}
      label={useTranslator().t('everyday.title')}
      onPress={() => navigation.navigate('Everyday')}
      {...button}
    />
  );
}
