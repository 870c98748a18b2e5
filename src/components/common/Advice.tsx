import Info from 'lucide-react-native/icons/info';
import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useWording } from '@/i18n';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';
import type { Phrase } from '@/types/phrase';

import { arrange } from './arrange';
import { Print } from './Print';
import { useScrollIntoView } from './ScrollArea';

interface Props extends ViewProps {
  readonly message: Phrase;
  /** Takes as little height as it can. */
  readonly dense?: boolean;
}

/** A calm message that says what to do next. Its children are the buttons that do it. */
export function Advice({ message, dense, children, ...rest }: Props): ReactElement {
  const { palette } = useLook();
  const text = useWording().write(message);
  return (
    <View
      ref={useScrollIntoView(text)}
      style={[styles.box, dense && styles.dense, { backgroundColor: palette.workingWash }]}
      {...rest}
    >
      <View style={arrange.row}>
        {!dense && <Info size={22} color={palette.workingEdge} />}
        <Print size={dense ? TYPE.small : TYPE.body} style={arrange.fill}>
          {text}
        </Print>
      </View>
      {Children.count(children) > 0 && <View style={arrange.wrap}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: ROUND.key, padding: 10, gap: SPACE.tight },
  dense: { marginHorizontal: -10, paddingVertical: SPACE.hair, gap: 2 },
});
