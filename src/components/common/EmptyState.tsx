import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { AppText } from './AppText';
import { CircleIcon } from './CircleIcon';
import { flexStyles } from './flexStyles';

interface Props extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly text: string;
}

/** Says what will appear in a space that has nothing in it yet. */
export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <View style={[flexStyles.middle, styles.empty]}>
      <CircleIcon icon={icon} size={72} />
      <AppText size="lead" colour="quiet" style={flexStyles.centred}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, gap: SPACE.base, padding: SPACE.base } });
