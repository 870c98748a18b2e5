/** Makes room for the next story, so that no number of the last one slips into it. */
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { Button, UndoSnackbar } from '@/components/common';
import type { FieldOfForm } from '@/hooks/useQuestionForm';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import type { FormInputs } from '@/services/forms';
import { useStoreApi, useStoreSelector } from '@/store';

interface Props {
  readonly fields: readonly FieldOfForm[];
}

export function StartAfreshButton({ fields }: Props): ReactElement {
  const { t } = useTranslator();
  const filled = useStoreSelector(({ fieldInputs }) =>
    fields.some(({ id }) => id && fieldInputs[id])
  );
  const store = useStoreApi();
  const fill = (inputs: FormInputs): void =>
    fields.forEach(({ id = '', onChange }) => onChange(inputs[id] ?? ''));
  const undo = useUndo(fill);

  function startAfresh(): void {
    undo.dismiss();
    undo.offer(store.getState().fieldInputs, 'story.cleared');
    fill({});
  }

  // Undo goes once a new story is begun, as it would write over that.
  if (!filled) return <UndoSnackbar undo={undo} />;
  return <Button kind="bare" icon={Eraser} label={t('list.startAfresh')} onPress={startAfresh} />;
}
