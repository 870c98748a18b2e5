/** In a browser, every tab shares the storage, and the browser may clear it unless asked not to. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '.';

let askedToPersist: Promise<boolean> | undefined;

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem(key, value) {
    // navigator.storage exists only on https and localhost.
    askedToPersist ??= navigator.storage?.persist();
    return AsyncStorage.setItem(key, value);
  },
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    window.addEventListener('storage', ({ key }) => listener(key), { signal });
    // A page that comes back from the browser's cache has missed its storage events.
    window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal });
    return () => watching.abort();
  },
};
