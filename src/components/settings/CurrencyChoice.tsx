/** The Currency setting, folded under a line that names the one in use. */
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

import { Caption, Chip, Collapsible, RadioGroup } from '@/components/common';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { phrase } from '@/types/phrase';
import { CHOICES, type Settings } from '@/types/settings';

interface Props {
  readonly choices?: readonly Settings['currency'][];
  readonly startsOpen?: boolean;
}

export function CurrencyChoice({ choices = CHOICES.currency, startsOpen }: Props): ReactElement {
  const { t, getCurrency } = useTranslator();
  const [setting, choose] = useSetting('currency');
  const inUse = getCurrency() ?? 'none';
  const chosen = choices.includes(setting) ? setting : inUse;
  return (
    <Collapsible
      icon={Banknote}
      label={t('settings.currency.now', { name: phrase(`settings.currency.${inUse}`) })}
      startsOpen={startsOpen}
    >
      <RadioGroup label={t('settings.currency.title')}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={t(`settings.currency.${choice}`)}
            chosen={choice === chosen}
            onPress={() => choose(choice)}
          />
        ))}
      </RadioGroup>
      <Caption>{t('settings.currency.hint')}</Caption>
    </Collapsible>
  );
}
