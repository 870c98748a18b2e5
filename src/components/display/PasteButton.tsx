import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo, type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/common';
import { useTranslator } from '@/i18n';

export const PasteButton = memo(function PasteButton(
  button: Omit<ButtonProps, 'label'>
): ReactElement {
  const label = useTranslator().t('calculator.paste');
  return <Button kind="bare" icon={ClipboardPaste} label={label} {...button} />;
});
