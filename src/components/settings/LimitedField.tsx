import { type ReactElement, useState } from 'react';

import { Advice } from '@/components/common/Advice';
import { Field, type FieldProps } from '@/components/common/Field';
import { useVoice } from '@/hooks/useVoice';
import type { Phrase } from '@/types/phrase';

interface Props extends FieldProps {
  readonly value: string;
  readonly longest: number;
  readonly onChangeText: (text: string) => void;
}

/** A text field that stops at its limit and says so. */
export function LimitedField({ longest, onChangeText, ...field }: Props): ReactElement {
  const voice = useVoice();
  const [stopped, setStopped] = useState(false);
  const message: Phrase = { key: 'settings.tooLong', values: { most: String(longest) } };

  function type(text: string): void {
    const tooLong = text.length > longest;
    setStopped(tooLong);
    if (tooLong) voice.tell(({ say }) => say(message));
    // A full field keeps what it has; a long paste is cut, though never inside an emoji.
    if (!tooLong || text.startsWith(field.value))
      onChangeText(text.slice(0, longest).replace(/[\ud800-\udbff]$/, ''));
  }

  return (
    <>
      <Field onChangeText={type} {...field} />
      {stopped && <Advice message={message} />}
    </>
  );
}
