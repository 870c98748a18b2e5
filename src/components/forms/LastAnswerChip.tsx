import type { ReactElement } from 'react';

import { Chip } from '@/components/common';
import { flexStyles } from '@/components/common/flexStyles';
import { useRowAround } from '@/hooks/useFieldLabel';
import { useIsFieldInUse } from '@/hooks/useKeypadDock';
import { useTranslator } from '@/i18n';
import type { Suggestion } from '@/services/forms';
import { valueOfEntry } from '@/services/questions';
import { useStoreSelector } from '@/store';
import type { AnswerValue } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';

interface Props<Input> {
  /** Null where such an answer does not suit the field. */
  readonly suggest: (answer: AnswerValue) => Suggestion<Input> | null;
  readonly onChange: (input: Input) => void;
  /** The box that it fills, where that is not the one above it. */
  readonly name?: KeyTaking;
}

export function LastAnswerChip<Input>({
  suggest,
  onChange,
  name,
}: Props<Input>): ReactElement | null {
  const { t } = useTranslator();
  const row = useRowAround();
  const inUse = useIsFieldInUse();
  const isOffered = !row || (row.offersLastAnswer === 'inUse' ? inUse : row.offersLastAnswer);
  const newest = useStoreSelector(({ history }) => (isOffered ? history.at(0) : undefined));
  const answer = newest && valueOfEntry(newest);
  const suggestion = answer && suggest(answer);
  if (!suggestion) return null;
  const value = suggestion.shown;
  const label = name
    ? t('form.useLastFor', { name: phrase(name), value })
    : t('form.useLast', { value });
  return (
    <Chip label={label} onPress={() => onChange(suggestion.input)} style={flexStyles.ownWidth} />
  );
}
