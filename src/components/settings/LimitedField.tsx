import { type ReactElement, useState } from 'react';

import { InlineMessage, TextField, type TextFieldProps } from '@/components/common';
import { useSpeech } from '@/hooks/useSpeech';
import { phrase } from '@/types/phrase';

interface Props extends TextFieldProps {
  readonly value: string;
  readonly longest: number;
  readonly onChangeText: (text: string) => void;
}

/** A text field that stops at its limit and says so. */
export function LimitedField({ longest, onChangeText, ...field }: Props): ReactElement {
  const speech = useSpeech();
  const [stopped, setStopped] = useState(false);
  const message = phrase('settings.tooLong', { most: longest });

  function type(text: string): void {
    const tooLong = text.length > longest;
    setStopped(tooLong);
    if (tooLong) speech.announceAndSpeak([message]);
    // A full field keeps what it has; a long paste is cut, though never inside an emoji.
    if (!tooLong || text.startsWith(field.value))
      onChangeText(text.slice(0, longest).replace(/[\ud800-\udbff]$/, ''));
  }

  return (
    <>
      <TextField onChangeText={type} {...field} />
      {stopped && <InlineMessage message={message} />}
    </>
  );
}
