import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '@/i18n';

import { arrange } from './arrange';
import { Button } from './Button';
import { Print } from './Print';

interface Props {
  readonly label: string;
  readonly shown?: string;
  readonly onNudge: (direction: 1 | -1) => void;
}

/** A value between a "less" and a "more" button. */
export function Nudger({ label, shown, onNudge }: Props): ReactElement {
  const { t } = useWording();
  const values = { name: { text: label } };
  return (
    <View style={[arrange.wrap, arrange.spread]}>
      <Print style={arrange.shrink}>{label}</Print>
      <View style={[arrange.row, arrange.shrink]}>
        <Button
          iconOnly
          icon={Minus}
          label={t('common.less', values)}
          onPress={() => onNudge(-1)}
        />
        {shown && (
          <Print strong aria-live="polite" style={styles.value}>
            {shown}
          </Print>
        )}
        <Button iconOnly icon={Plus} label={t('common.more', values)} onPress={() => onNudge(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56, flexShrink: 1, textAlign: 'center' } });
