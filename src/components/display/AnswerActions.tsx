/** Copy and Steps, which stay together on one row. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { flexStyles } from '@/components/common/flexStyles';
import { TextScaleLimit } from '@/components/common/TextScaleLimit';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { useTranslator } from '@/i18n';
import { LARGEST_TEXT_SCALE } from '@/theme';

const LAYOUTS = [
  { textScale: LARGEST_TEXT_SCALE, worded: true },
  { textScale: 1, worded: true },
  { textScale: 1, worded: false },
];

interface Props {
  readonly iconOnly: boolean;
  readonly onSteps: () => void;
  /** The copy button. */
  readonly children: ReactNode;
}

export function AnswerActions({ iconOnly, onSteps, children }: Props): ReactElement {
  const { t } = useTranslator();
  const [{ textScale, worded }, { rowProps, childRef }] = useFirstOnOneLine(LAYOUTS);
  return (
    <View style={[flexStyles.oneLine, flexStyles.inWrap, styles.row]} {...rowProps}>
      {children}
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
