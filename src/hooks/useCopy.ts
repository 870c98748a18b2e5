/** Puts text on the clipboard, and says whether that worked. */
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useStoreApi } from '@/store';

interface Copying {
  readonly copied: boolean;
  readonly copy: (text: string) => Promise<void>;
}

export function useCopy(confirmation: string): Copying {
  const { announce, notify } = useStoreApi().getState();
  const [copied, setCopied] = useState(false);

  async function copy(text: string): Promise<void> {
    const done = await setStringAsync(text);
    setCopied(done);
    if (done) announce(confirmation);
    else notify('notice.noClipboard');
  }

  return { copied, copy };
}
