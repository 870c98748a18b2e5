import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RoomScope, useRoom } from '@/hooks/useRoom';
import { ROUND, SPACE, useLook } from '@/theme';

const EDGE = 2;

interface Props extends ViewProps {
  readonly outlined?: boolean;
}

export function Card({ outlined, style, children, ...rest }: Props): ReactElement {
  const { palette } = useLook();
  const colours = {
    backgroundColor: palette.card,
    borderColor: outlined ? palette.accent : palette.card,
  };
  return (
    <View style={[styles.card, colours, style]} {...rest}>
      <RoomScope value={useRoom() - 2 * SPACE.base}>{children}</RoomScope>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: ROUND.card,
    borderWidth: EDGE,
    padding: SPACE.base - EDGE,
    gap: SPACE.snug,
  },
});
