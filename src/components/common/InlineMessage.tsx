import Info from 'lucide-react-native/icons/info';
import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTranslator } from '@/i18n';
import { RADII, SPACE, useAppTheme } from '@/theme';
import type { Phrase } from '@/types/phrase';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { useScrollIntoView } from './ScrollArea';

interface Props extends ViewProps {
  readonly message: Phrase;
  /** Takes as little height as it can. */
  readonly dense?: boolean;
}

/** A calm message that says what to do next. Its children are the buttons that do it. */
export function InlineMessage({ message, dense, children, ...rest }: Props): ReactElement {
  const { palette } = useAppTheme();
  const text = useTranslator().toFigures(message);
  return (
    <View
      ref={useScrollIntoView(text)}
      style={[styles.box, dense && styles.dense, { backgroundColor: palette.messageBox }]}
      {...rest}
    >
      <View style={flexStyles.row}>
        {!dense && <Info size={22} color={palette.messageIcon} />}
        <AppText size={dense ? 'small' : 'body'} style={flexStyles.fill}>
          {text}
        </AppText>
      </View>
      {Children.count(children) > 0 && <View style={flexStyles.wrap}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADII.key, padding: 10, gap: SPACE.tight },
  dense: { marginHorizontal: -10, paddingVertical: SPACE.hair, gap: 2 },
});
