import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** Its part of its parent's width. */
  readonly share?: number;
  readonly padding?: number;
}

/** A column that tells the notation, pictures and keys inside it how wide it is. */
export function Pane({ share = 1, padding = 0, style, children }: Props): ReactElement {
  return (
    <View style={[{ width: `${share * 100}%`, paddingHorizontal: padding }, style]}>
      <AvailableWidthContext value={Math.floor(useAvailableWidth() * share) - 2 * padding}>
        {children}
      </AvailableWidthContext>
    </View>
  );
}
