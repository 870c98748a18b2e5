/** Copy and Steps, which stay together on one row. */
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, flexStyles, IconButton, TextScaleLimit } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import { LARGEST_TEXT_SCALE } from '@/theme';

const LAYOUTS = [
  { textScale: LARGEST_TEXT_SCALE, worded: true },
  { textScale: 1, worded: true },
  { textScale: 1, worded: false },
];

interface Props {
  readonly number: string;
  readonly iconOnly: boolean;
  readonly onSteps: () => void;
}

/** Copies a number without its gaps, so that other apps can read it. */
export function CopyButton({ number }: { readonly number: string }): ReactElement {
  const { t, toClipboardText } = useTranslator();
  const { announce, notify } = useStoreApi().getState();
  const [copied, setCopied] = useState(false);

  async function copy(): Promise<void> {
    const done = await setStringAsync(toClipboardText(number));
    setCopied(done);
    if (done) announce(t('calculator.copied'));
    else notify('notice.noClipboard');
  }

  const label = t(copied ? 'calculator.copied' : 'calculator.copy');
  return <IconButton icon={copied ? Check : Copy} label={label} onPress={copy} />;
}

export function AnswerActions({ number, iconOnly, onSteps }: Props): ReactElement {
  const { t } = useTranslator();
  const [{ textScale, worded }, { rowProps, childRef }] = useFirstOnOneLine(LAYOUTS);
  return (
    <View style={[flexStyles.oneLine, flexStyles.inWrap, styles.row]} {...rowProps}>
      <CopyButton key={number} number={number} />
      <TextScaleLimit most={textScale}>
        <Button
          ref={childRef}
          icon={ChevronRight}
          iconAfter
          iconOnly={iconOnly || !worded}
          label={t('calculator.steps')}
          onPress={onSteps}
        />
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
