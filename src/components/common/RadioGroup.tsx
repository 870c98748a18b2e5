import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { arrowsMoveFocus } from '@/services/device';

import { FieldLabel } from './AppText';
import { flexStyles } from './flexStyles';
import { GroupLabelContext } from './LabelledPressable';

interface GroupProps extends Pick<ViewProps, 'style' | 'children'> {
  readonly label: string;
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
      <FieldLabel>{group.label}</FieldLabel>
      <RadioGroup {...group} />
    </View>
  );
}
