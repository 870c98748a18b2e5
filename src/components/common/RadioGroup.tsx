import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { arrowsMoveFocus } from '@/services/device';
import { FONT_SIZES } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { GroupLabelContext } from './LabelledPressable';

interface GroupProps {
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function RadioGroup({ label, style = flexStyles.wrap, children }: GroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style} {...arrowsMoveFocus}>
      <GroupLabelContext value={label}>{children}</GroupLabelContext>
    </View>
  );
}

/** As `RadioGroup`, with its label shown above it. */
export function LabelledRadioGroup(group: GroupProps): ReactElement {
  return (
    <View style={flexStyles.stack}>
      <AppText size={FONT_SIZES.small} bold>
        {group.label}
      </AppText>
      <RadioGroup {...group} />
    </View>
  );
}
