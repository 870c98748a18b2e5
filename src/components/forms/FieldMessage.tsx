import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/common/InlineMessage';
import { MendButton } from '@/components/notation/MendButton';
import type { FieldError } from '@/services/forms';

interface Props<Input> {
  readonly error?: FieldError<Input>;
  readonly onChange: (input: Input) => void;
}

/** What is wrong with a field, and a button for each way to put it right. */
export function FieldMessage<Input>({ error, onChange }: Props<Input>): ReactElement | undefined {
  return (
    error && (
      <InlineMessage message={error.refusal}>
        {error.mends.map(({ shown, input }, at) => (
          <MendButton key={at} value={shown} onPress={() => onChange(input)} />
        ))}
      </InlineMessage>
    )
  );
}
