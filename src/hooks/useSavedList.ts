import { useEffect, useState } from 'react';

import { useTranslator } from '@/i18n';
import { isBlank, type ListFieldSpec } from '@/services/forms';
import { useStoreApi } from '@/store';

import type { FormField } from './useQuestionForm';

/** Brings an unfinished list back. True while the list is an old one that has not been touched. */
export function useSavedList({ id, spec, input }: FormField<ListFieldSpec>): boolean {
  const { openList } = useStoreApi().getState();
  // A screen may stay open overnight.
  const { today } = useTranslator();
  const [oldRows, setOldRows] = useState<unknown>();
  useEffect(() => {
    if (id) void openList(id, spec).then(setOldRows);
  }, [id, spec, today, openList]);
  return input === oldRows && !isBlank(spec, input);
}
