import { useCallback, useState } from 'react';

import { useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import type { KeyTaking } from '@/types/phrase';

export interface Undo<Item> {
  /** Says what was deleted last, while there is something to bring back. */
  readonly message?: KeyTaking;
  readonly last?: Item;
  offer(item: Item, message: KeyTaking): void;
  restoreLast(): void;
  dismiss(): void;
}

/** Keeps deleted items, so that several can be brought back in turn, the latest first. */
export function useUndo<Item>(restore: (item: Item) => void): Undo<Item> {
  const { t } = useTranslator();
  const { announce } = useStoreApi().getState();
  const [deleted, setDeleted] = useState<readonly { item: Item; message: KeyTaking }[]>([]);
  const offer = useCallback(
    (item: Item, message: KeyTaking) => {
      setDeleted((earlier) => [{ item, message }, ...earlier]);
      announce(t(message));
    },
    [announce, t]
  );
  return {
    message: deleted[0]?.message,
    last: deleted[0]?.item,
    offer,
    restoreLast() {
      restore(deleted[0].item);
      setDeleted(deleted.slice(1));
    },
    dismiss: () => setDeleted([]),
  };
}
