import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { NumberWords } from './InWords';
import { useScrollIntoView } from './ScrollArea';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** Numbers are set large and bold, and typed on a decimal keypad. */
  readonly figures?: boolean;
  /** A unit or a button, inside the box after the text. */
  readonly after?: ReactNode;
  readonly helper?: string;
  /** For a browser's Enter key. On a phone, Done only puts the keyboard away. */
  readonly onEnter?: () => void;
}

export function TextField({
  label,
  figures,
  after,
  helper,
  onEnter,
  ...input
}: TextFieldProps): ReactElement {
  const { palette, fontSpec, scaleFont, boxColours } = useAppTheme();
  const { t, language } = useTranslator();
  const [focused, setFocused] = useState(false);
  const textStyle = {
    ...(figures ? fontSpec.bold : fontSpec.regular),
    fontSize: scaleFont(figures ? 'lead' : 'body'),
    color: palette.ink,
  };
  const colours = boxColours('card', focused ? 'accent' : 'edge');
  return (
    <View ref={useScrollIntoView(focused)} style={flexStyles.closeStack}>
      <AppText size="small" bold aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, colours]}>
        <TextInput
          // iOS makes a number pad's Done button only once.
          key={language}
          aria-label={label}
          accessibilityLanguage={language}
          allowFontScaling={false}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          inputMode={figures ? 'decimal' : undefined}
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          onSubmitEditing={Platform.select({ web: onEnter })}
          placeholderTextColor={palette.quiet}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, textStyle]}
          {...input}
        />
        {typeof after === 'string' ? (
          <AppText size="lead" bold style={styles.unit}>
            {after}
          </AppText>
        ) : (
          after
        )}
      </View>
      {helper ? <NumberWords size="small">{helper}</NumberWords> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...flexStyles.gaplessRow, borderRadius: RADII.key, borderWidth: 1, padding: 2 },
  focused: { borderWidth: 3, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TAP_SIZE,
    paddingLeft: SPACE.snug,
    paddingVertical: 0,
  },
  unit: { paddingHorizontal: SPACE.snug },
});
