import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '@/i18n';
import { TYPE } from '@/theme';

import { arrange } from './arrange';
import { Button } from './Button';
import { LiveRegion } from './LiveRegion';
import { Print } from './Print';

interface Props {
  readonly label: string;
  /** Without it the stepper is narrow, with its label above its buttons. */
  readonly shown?: string;
  readonly onNudge: (direction: 1 | -1) => void;
}

/** A value between a "less" and a "more" button. */
export function Nudger({ label, shown, onNudge }: Props): ReactElement {
  const { t } = useWording();
  const values = { name: { text: label } };
  return (
    <View style={shown ? [arrange.wrap, arrange.spread] : arrange.middle}>
      <Print size={shown ? TYPE.body : TYPE.small} style={arrange.shrink}>
        {label}
      </Print>
      <View style={[arrange.row, arrange.shrink]}>
        <Button
          iconOnly
          icon={Minus}
          label={t('common.less', values)}
          onPress={() => onNudge(-1)}
        />
        {shown && (
          <LiveRegion words={shown} style={styles.value}>
            <Print strong style={arrange.centred}>
              {shown}
            </Print>
          </LiveRegion>
        )}
        <Button iconOnly icon={Plus} label={t('common.more', values)} onPress={() => onNudge(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56, flexShrink: 1 } });
