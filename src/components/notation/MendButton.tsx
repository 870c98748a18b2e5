import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { flexStyles } from '@/components/common/flexStyles';
import { useTranslator } from '@/i18n';
import { phrase, type PhraseValue } from '@/types/phrase';

import { Sentence } from './Sentence';

interface Props {
  readonly value: PhraseValue;
  /** Leaves out the word, so that two short ones fit side by side. */
  readonly valueOnly?: boolean;
  readonly onPress: () => void;
}

/** "Use 2 × (3)". Nothing is mended until it is pressed. */
export function MendButton({ value, valueOnly, onPress }: Props): ReactElement {
  const offer = phrase('common.use', { value });
  return (
    <Button
      label={useTranslator().toSpeechText(offer)}
      onPress={onPress}
      style={valueOnly ? flexStyles.inWrap : flexStyles.fullWidth}
    >
      <Sentence
        value={valueOnly ? value : offer}
        centred={!valueOnly}
        bold
        colour="accent"
        silent
      />
    </Button>
  );
}
