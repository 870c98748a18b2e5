import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';

/** Copies a number without its gaps, so that other apps can read it. */
export function CopyButton({ number }: { readonly number: string }): ReactElement {
  const { t, toInputText } = useTranslator();
  const { announce, notify } = useStoreApi().getState();
  const [copied, setCopied] = useState(false);

  async function copy(): Promise<void> {
    const done = await setStringAsync(toInputText(number));
    setCopied(done);
    if (done) announce(t('calculator.copied'));
    else notify('notice.noClipboard');
  }

  return (
    <Button
      kind="bare"
      iconOnly
      icon={copied ? Check : Copy}
      label={t(copied ? 'calculator.copied' : 'calculator.copy')}
      onPress={copy}
    />
  );
}
