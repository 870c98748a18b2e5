/** What is wrong with a sum or a field, and a button for each mend, such as "Use 2 × (3)". */
import type { ReactElement } from 'react';

import { Button, flexStyles, InlineMessage } from '@/components/common';
import { useTranslator } from '@/i18n';
import type { FieldError } from '@/services/forms';
import { phrase } from '@/types/phrase';

import { Sentence } from './Sentence';

interface Props<Input> {
  readonly error: Omit<FieldError<Input>, 'ok'>;
  readonly onMend: (input: Input) => void;
  readonly dense?: boolean;
  readonly testID?: string;
}

export function RefusalMessage<Input>({ error, onMend, ...rest }: Props<Input>): ReactElement {
  const { toSpeechText } = useTranslator();
  // Without the word "Use", two short mends fit side by side.
  const worded = !rest.dense || error.mends.length === 1;
  return (
    <InlineMessage message={error.refusal} {...rest}>
      {error.mends.map(({ shown, input }, at) => {
        const offer = phrase('common.use', { value: shown });
        return (
          <Button
            key={at}
            label={toSpeechText(offer)}
            onPress={() => onMend(input)}
            style={worded ? flexStyles.fullWidth : flexStyles.inWrap}
          >
            <Sentence value={worded ? offer : shown} centred={worded} bold colour="accent" silent />
          </Button>
        );
      })}
    </InlineMessage>
  );
}
