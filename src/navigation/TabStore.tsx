/** The store as a tab hears it. What is out of sight must not slow what is in sight. */
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';

import type { TabName } from '@/routes';
import { afterPaint } from '@/services/device';
import { SubscribeContext, useStoreApi } from '@/store';

interface Props extends PropsWithChildren {
  readonly tab: TabName;
}

/** A closed tab catches up as it opens. One under another screen does once that has been painted. */
export function TabStore({ tab, children }: Props): ReactElement {
  const store = useStoreApi();
  const navigation = useNavigation();
  const [listeners] = useState(() => new Set<() => void>());
  const [subscribe] = useState(() => (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  });

  useLayoutEffect(() => {
    const notify = (): void => listeners.forEach((listener) => listener());
    return store.subscribe((state, before) => {
      if (state.tab !== tab && before.tab !== tab) return;
      if (navigation.isFocused()) notify();
      else afterPaint(notify);
    });
  }, [store, navigation, tab, listeners]);

  return <SubscribeContext value={subscribe}>{children}</SubscribeContext>;
}
