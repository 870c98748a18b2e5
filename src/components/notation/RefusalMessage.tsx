/** What is wrong with a sum or a field, and a button for each mend, such as "Use 2 × (3)". */
import type { ReactElement } from 'react';

import { AppText, Button, flexStyles, InlineMessage } from '@/components/common';
import { useTranslator } from '@/i18n';
import type { FieldError } from '@/services/forms';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { Sentence } from './Sentence';

interface MendProps {
  readonly shown: PhraseValue;
  readonly worded?: boolean;
  readonly onPress: () => void;
}

export function MendButton({ shown, worded = true, onPress }: MendProps): ReactElement {
  const offer = phrase('common.use', { value: shown });
  return (
    <Button
      label={useTranslator().toSpeechText(offer)}
      onPress={onPress}
      style={worded ? flexStyles.fullWidth : flexStyles.inWrap}
    >
      <Sentence value={worded ? offer : shown} centred={worded} bold colour="accent" silent />
    </Button>
  );
}

interface Props<Input> {
  readonly error: Omit<FieldError<Input>, 'ok'>;
  readonly onMend: (input: Input) => void;
  /** Says why the mends are right. */
  readonly reason?: Phrase;
  readonly dense?: boolean;
  readonly testID?: string;
}

export function RefusalMessage<Input>({
  error,
  onMend,
  reason,
  ...rest
}: Props<Input>): ReactElement {
  const { toFigures } = useTranslator();
  // Without the word "Use", two short mends fit side by side.
  const worded = !rest.dense || error.mends.length === 1;
  const mends = error.mends.map(({ shown, input }, at) => (
    <MendButton key={at} shown={shown} worded={worded} onPress={() => onMend(input)} />
  ));
  const why = reason && (
    <AppText key="why" size={rest.dense ? 'small' : 'body'} style={flexStyles.fullWidth}>
      {toFigures(reason)}
    </AppText>
  );
  return (
    <InlineMessage message={error.refusal} {...rest}>
      {why ? [why, ...mends] : mends}
    </InlineMessage>
  );
}
