/** One everyday question, with its form and answer. */
import type { ReactElement } from 'react';

import { AppText, Body, PushedPage } from '@/components/common';
import { Form } from '@/components/forms/Form';
import { useIsWide } from '@/hooks/useLayout';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';

export function EverydayQuestionScreen({ route }: ScreenProps<'EverydayQuestion'>): ReactElement {
  const { t } = useTranslator();
  const { mode } = route.params;
  const form = useQuestionForm(mode);
  return (
    <PushedPage broad={useIsWide()} title={t(`ask.${mode}.title`)}>
      <Body>
        <Form form={form} foldsSteps>
          <AppText colour="quiet">{t(`ask.${mode}.example`)}</AppText>
        </Form>
      </Body>
    </PushedPage>
  );
}
