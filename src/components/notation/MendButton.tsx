import type { ReactElement } from 'react';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { useWording } from '@/i18n';
import type { Phrase, PhraseValue } from '@/types/phrase';

import { Sentence } from './Sentence';

interface Props {
  readonly value: PhraseValue;
  /** Leaves out the word, so that two fit side by side. */
  readonly valueOnly?: boolean;
  readonly onPress: () => void;
}

/** "Use 2 × (3)". Nothing is mended until it is pressed. */
export function MendButton({ value, valueOnly, onPress }: Props): ReactElement {
  const offer: Phrase = { key: 'common.use', values: { value } };
  return (
    <Button
      label={useWording().say(offer)}
      onPress={onPress}
      style={valueOnly ? arrange.fill : arrange.fullWidth}
    >
      <Sentence
        value={valueOnly ? value : offer}

        centred
        strong
        tone="accent"
        silent
      />
    </Button>
  );
}
