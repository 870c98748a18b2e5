/** A browser's Forward button reopens a closed screen with its sum, which may have been deleted. */
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useStoreApi } from '@/store';
import type { HistoryEntry } from '@/store/savedData';

/** By a screen's parameters. Only Forward opens a screen with the very same object again. */
const historyWhenClosed = new WeakMap<object, readonly HistoryEntry[]>();

function lostEntries(before: readonly HistoryEntry[], now: readonly HistoryEntry[]): boolean {
  const ids = new Set(now.map(({ id }) => id));
  return before.some(({ id }) => !ids.has(id));
}

/** Leaves a reopened screen, undrawn, if history has lost an entry since it was closed. */
export function ForwardGuard({ children }: PropsWithChildren): ReactNode {
  const store = useStoreApi();
  const navigation = useNavigation();
  const { params } = useRoute();
  const [outdated] = useState(() => {
    const before = params && historyWhenClosed.get(params);
    return before && lostEntries(before, store.getState().history);
  });

  useEffect(() => {
    if (outdated) return navigation.dispatch(StackActions.popTo('Tabs'));
    return () => void (params && historyWhenClosed.set(params, store.getState().history));
  }, [outdated, navigation, params, store]);

  return outdated ? null : children;
}
