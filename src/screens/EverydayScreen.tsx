/** The everyday questions, named in plain words. */
import type { ReactElement } from 'react';

import { AppText, Body, PushedPage } from '@/components/common';
import { QuestionCards } from '@/components/forms/QuestionCards';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { modesOf } from '@/services/questions';

export function EverydayScreen({ navigation }: ScreenProps<'Everyday'>): ReactElement {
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
