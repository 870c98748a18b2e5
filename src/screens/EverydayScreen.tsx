/** The everyday questions, named in plain words. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Body, PushedPage } from '@/components/common/Page';
import { Print } from '@/components/common/Print';
import { QuestionCards } from '@/components/forms/QuestionCards';
import { useWording } from '@/i18n';
import type { Routes } from '@/types/routes';

export function EverydayScreen({
  navigation,
}: NativeStackScreenProps<Routes, 'Everyday'>): ReactElement {
  const { t } = useWording();
  return (
    <PushedPage title={t('everyday.title')}>
      <Body>
        <Print tone="quiet">{t('form.whichQuestion')}</Print>
        <QuestionCards
          modes={['split', 'enough', 'pay', 'recipe', 'cheaper']}
          onChoose={(mode) => navigation.navigate('Errand', { mode })}
        />
      </Body>
    </PushedPage>
  );
}
