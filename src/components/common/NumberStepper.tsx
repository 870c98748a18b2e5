import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/i18n';

import { AppText } from './AppText';
import { Button } from './Button';
import { flexStyles } from './flexStyles';
import { LiveRegion } from './LiveRegion';

interface Props {
  readonly label: string;
  /** Without it the stepper is narrow, with its label above its buttons. */
  readonly shown?: string;
  readonly onStep: (direction: 1 | -1) => void;
}

/** A value between a "less" and a "more" button. */
export function NumberStepper({ label, shown, onStep }: Props): ReactElement {
  const { t } = useTranslator();
  const values = { name: { text: label } };
  return (
    <View style={shown ? [flexStyles.wrap, flexStyles.spread] : flexStyles.middle}>
      <AppText size={shown ? 'body' : 'small'} style={flexStyles.shrink}>
        {label}
      </AppText>
      <View style={[flexStyles.row, flexStyles.shrink]}>
        <Button
          repeatable
          iconOnly
          icon={Minus}
          label={t('common.less', values)}
          onPress={() => onStep(-1)}
        />
        {shown && (
          <LiveRegion words={shown} style={styles.value}>
            <AppText bold style={flexStyles.centred}>
              {shown}
            </AppText>
          </LiveRegion>
        )}
        <Button
          repeatable
          iconOnly
          icon={Plus}
          label={t('common.more', values)}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56, flexShrink: 1 } });
