/** One everyday question, with its form and answer. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { PushedPage } from '@/components/common/Page';
import { FormBody } from '@/components/forms/FormBody';
import { FormCard } from '@/components/forms/FormCard';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { Routes } from '@/routes';

export function EverydayQuestionScreen({
  route,
}: NativeStackScreenProps<Routes, 'EverydayQuestion'>): ReactElement {
  const { t } = useTranslator();
  const { mode } = route.params;
  const form = useQuestionForm(mode);
  return (
    <PushedPage title={t(`ask.${mode}.title`)}>
      <FormBody form={form}>
        <FormCard form={form}>
          <AppText colour="quiet">{t(`ask.${mode}.example`)}</AppText>
        </FormCard>
      </FormBody>
    </PushedPage>
  );
}
