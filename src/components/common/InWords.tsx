import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import type { PhraseValue } from '@/types/phrase';

import { Print } from './Print';

/** A value spelt out under its figures. Screen readers already hear the figures as these words. */
export function InWords({ value }: { readonly value: PhraseValue }): ReactElement | null {
  const { spell } = useWording();
  const [shown] = useSetting('numbersInWords');
  return shown ? (
    <Print tone="quiet" aria-hidden>
      {spell(value)}
    </Print>
  ) : null;
}
