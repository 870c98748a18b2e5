import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useWording } from '@/i18n';
import { ROUND, SPACE, useLook } from '@/theme';
import type { Phrase } from '@/types/phrase';

import { arrange } from './arrange';
import { Print } from './Print';

interface Props extends ViewProps {
  readonly message: Phrase;
}

/** A calm message that says what to do next. Its children are the buttons that do it. */
export function Advice({ message, children, ...rest }: Props): ReactElement {
  const { palette } = useLook();
  return (
    <View style={[styles.box, { backgroundColor: palette.workingWash }]} {...rest}>
      <View style={arrange.row}>
        <Info size={22} color={palette.workingEdge} />
        <Print style={arrange.fill}>{useWording().write(message)}</Print>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: ROUND.key, padding: 10, gap: SPACE.tight },
});
