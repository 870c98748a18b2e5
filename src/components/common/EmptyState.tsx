import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SIZES, SPACE } from '@/theme';

import { AppText } from './AppText';
import { CircleIcon } from './CircleIcon';
import { flexStyles } from './flexStyles';

interface Props {
  readonly icon: LucideIcon;
  readonly text: string;
  readonly children?: ReactNode;
}

/** Says what will appear in a space that has nothing in it yet. */
export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <View style={[flexStyles.middle, styles.empty]}>
      <CircleIcon icon={icon} size={72} />
      <AppText size={FONT_SIZES.lead} colour="quiet" style={flexStyles.centred}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, gap: SPACE.base, padding: SPACE.base } });
