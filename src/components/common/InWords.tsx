import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import type { PhraseValue } from '@/types/phrase';

import { Print, type PrintProps } from './Print';

/** Number words. Android breaks a long German one at its soft hyphens only if it is asked to. */
export function NumberWords(text: PrintProps): ReactElement {
  return <Print tone="quiet" android_hyphenationFrequency="normal" {...text} />;
}

/** A value spelt out under its figures. Screen readers already hear the figures as these words. */
export function InWords({ value }: { readonly value: PhraseValue }): ReactElement | null {
  const { spell } = useWording();
  const [shown] = useSetting('numbersInWords');
  return shown ? <NumberWords aria-hidden>{spell(value)}</NumberWords> : null;
}
