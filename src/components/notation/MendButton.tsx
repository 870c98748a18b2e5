import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useWording } from '@/i18n';
import type { Phrase, PhraseValue } from '@/types/phrase';

import { Sentence } from './Sentence';

interface Props {
  readonly value: PhraseValue;
  readonly onPress: () => void;
}

/** "Use 2 × (3)". Nothing is mended until it is pressed. */
export function MendButton({ value, onPress }: Props): ReactElement {
  const offer: Phrase = { key: 'common.use', values: { value } };
  return (
    <Button label={useWording().say(offer)} onPress={onPress}>
      <Sentence value={offer} strong tone="accent" silent />
    </Button>
  );
}
