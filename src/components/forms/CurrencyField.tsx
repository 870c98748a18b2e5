import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/common';
import { CurrencyChoice } from '@/components/settings/CurrencyChoice';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { CurrencyFieldSpec } from '@/services/forms/currencyField';
import { CURRENCY_CODES } from '@/types/money';

export function CurrencyField({ error }: FormField<CurrencyFieldSpec>): ReactElement {
  const { getCurrency } = useTranslator();
  return (
    <>
      {error && <InlineMessage message={error.refusal} />}
      {/* The key opens it again when a message asks for a choice. */}
      <CurrencyChoice key={String(!error)} choices={CURRENCY_CODES} startsOpen={!getCurrency()} />
    </>
  );
}
