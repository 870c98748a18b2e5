import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TYPE } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Roundel } from './Roundel';

interface Props {
  readonly icon: LucideIcon;
  readonly text: string;
  readonly children?: ReactNode;
}

/** Says what will appear in a space that has nothing in it yet. */
export function Empty({ icon, text, children }: Props): ReactElement {
  return (
    <View style={[arrange.middle, styles.empty]}>
      <Roundel icon={icon} size={72} />
      <Print size={TYPE.lead} tone="quiet" style={arrange.centred}>
        {text}
      </Print>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, gap: SPACE.base, padding: SPACE.base } });
