/** One everyday question, with its form and answer. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PushedPage } from '@/components/common/Page';
import { Print } from '@/components/common/Print';
import { FormBody } from '@/components/forms/FormBody';
import { FormCard } from '@/components/forms/FormCard';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useWording } from '@/i18n';
import type { Routes } from '@/types/routes';

export function ErrandScreen({ route }: NativeStackScreenProps<Routes, 'Errand'>): ReactElement {
  const { t } = useWording();
  const { mode } = route.params;
  const form = useQuestionForm(mode);
  return (
    <PushedPage title={t(`ask.${mode}.title`)}>
      <FormBody form={form}>
        <FormCard form={form}>
          <Print tone="quiet">{t(`ask.${mode}.example`)}</Print>
        </FormCard>
      </FormBody>
    </PushedPage>
  );
}
