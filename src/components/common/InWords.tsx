import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import type { PhraseValue } from '@/types/phrase';

import { AppText, type AppTextProps } from './AppText';

/** Number words. Android breaks a long German one at its soft hyphens only if it is asked to. */
export function NumberWords(text: AppTextProps): ReactElement {
  return <AppText colour="quiet" android_hyphenationFrequency="normal" {...text} />;
}

interface Props extends Pick<AppTextProps, 'size'> {
  readonly value: PhraseValue;
}

/** A value spelt out under its figures. Screen readers already hear the figures as these words. */
export function InWords({ value, size }: Props): ReactElement | null {
  const { toWords } = useTranslator();
  const [shown] = useSetting('numbersInWords');
  return shown ? (
    <NumberWords aria-hidden size={size}>
      {toWords(value)}
    </NumberWords>
  ) : null;
}
