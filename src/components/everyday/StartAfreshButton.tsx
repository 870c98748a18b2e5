/** Makes room for the next story, so that no number of the last one slips into it. */
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import type { FieldOfForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { useStoreSelector } from '@/store';

interface Props {
  readonly fields: readonly FieldOfForm[];
}

export function StartAfreshButton({ fields }: Props): ReactElement | null {
  const { t } = useTranslator();
  const filled = useStoreSelector(({ fieldInputs }) =>
    fields.some(({ id }) => id && fieldInputs[id])
  );
  if (!filled) return null;
  return (
    <Button
      kind="bare"
      icon={Eraser}
      label={t('list.startAfresh')}
      onPress={() => fields.forEach(({ onChange }) => onChange(''))}
    />
  );
}
