/** The everyday questions, named in plain words. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Body, PushedPage } from '@/components/common/Page';
import { QuestionCards } from '@/components/forms/QuestionCards';
import { useTranslator } from '@/i18n';
import type { Routes } from '@/routes';
import { modesOf } from '@/services/questions';

export function EverydayScreen({
  navigation,
}: NativeStackScreenProps<Routes, 'Everyday'>): ReactElement {
  const { t } = useTranslator();
  return (
    <PushedPage title={t('everyday.title')}>
      <Body>
        <AppText colour="quiet">{t('form.whichQuestion')}</AppText>
        <QuestionCards
          modes={modesOf('everyday')}
          onChoose={(mode) => navigation.navigate('EverydayQuestion', { mode })}
        />
      </Body>
    </PushedPage>
  );
}
