import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { RADII, SPACE, useAppTheme } from '@/theme';

const EDGE = 2;

interface Props extends ViewProps {
  readonly outlined?: boolean;
}

export function Card({ outlined, style, children, ...rest }: Props): ReactElement {
  const colours = useAppTheme().boxColours('card', outlined ? 'accent' : 'card');
  return (
    <View style={[styles.card, colours, style]} {...rest}>
      <AvailableWidthContext value={useAvailableWidth() - 2 * SPACE.base}>
        {children}
      </AvailableWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    borderWidth: EDGE,
    padding: SPACE.base - EDGE,
    gap: SPACE.snug,
  },
});
