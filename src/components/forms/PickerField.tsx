import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { FieldLabel, flexStyles } from '@/components/common';

import { WithMessage } from './WithMessage';

type Props<Input> = ComponentProps<typeof WithMessage<Input>> & { readonly label: string };

/** The label and message around a button that opens a picker. The button says the label itself. */
export function PickerField<Input>({ label, children, ...message }: Props<Input>): ReactElement {
  return (
    <WithMessage {...message}>
      <View style={flexStyles.closeStack}>
        <FieldLabel aria-hidden>{label}</FieldLabel>
        {children}
      </View>
    </WithMessage>
  );
}
