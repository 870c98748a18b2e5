import { memo, type ReactElement } from 'react';

import { Chip, RadioGroup } from '@/components/common';
import type { OpenMethod } from '@/hooks/useOpenMethod';
import { useTranslator } from '@/i18n';

type Props = Pick<OpenMethod, 'methods' | 'method' | 'choose'>;

export const MethodChips = memo(function MethodChips({
  methods,
  method,
  choose,
}: Props): ReactElement | null {
  const { t } = useTranslator();
  if (methods.length < 2) return null;
  return (
    <RadioGroup label={t('workings.whichWay')}>
      {methods.map((each) => (
        <Chip
          key={each.name}
          label={t(each.name)}
          chosen={each === method}
          onPress={() => choose(each)}
        />
      ))}
    </RadioGroup>
  );
});
