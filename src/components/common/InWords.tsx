import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import type { PhraseValue } from '@/types/phrase';

import { Print } from './Print';

/** A value spelt out under its figures. */
export function InWords({ value }: { readonly value: PhraseValue }): ReactElement | null {
  const { spell } = useWording();
  const [shown] = useSetting('numbersInWords');
  return shown ? <Print tone="quiet">{spell(value)}</Print> : null;
}
