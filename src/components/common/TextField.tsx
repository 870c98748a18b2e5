import {
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useFieldLabel, useRowAround } from '@/hooks/useFieldLabel';
import { BoxGroupContext } from '@/hooks/useKeypadDock';
import { type TextFieldOptions, useTextField } from '@/hooks/useTextField';
import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';

import { AppText, FieldLabel } from './AppText';
import { flexStyles } from './flexStyles';
import { NumberWords } from './InWords';
import { useScrollIntoView } from './ScrollArea';

export interface TextFieldProps
  extends TextFieldOptions, Omit<TextInputProps, keyof TextFieldOptions> {
  readonly label: string;
  /** A currency sign, inside the box before the text. */
  readonly before?: string;
  /** A unit or a button, inside the box after the text. */
  readonly after?: ReactNode;
  readonly helper?: string;
  /** Shown while the box is not in use: 8:30 for a typed 830. */
  readonly formatted?: string;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    before,
    after,
    helper,
    formatted,
    value,
    onChangeText,
    keypad,
    onEnter,
    submitKey,
    seldomUsed,
    endsForm,
    ...input
  } = props;
  const { palette, fontSpec, scaleFont, boxColours } = useAppTheme();
  const { language } = useTranslator();
  const { inUse, inputProps } = useTextField({
    value,
    onChangeText,
    keypad,
    onEnter,
    submitKey,
    seldomUsed,
    endsForm,
  });
  const { isShown, spoken } = useFieldLabel(label);
  const row = useRowAround();
  const hasHelper = !row?.hasOwnWords && (!row?.narrow || inUse);
  const labelled = useRef<View>(null);
  const alone = useMemo(() => [labelled], []);
  const { views = alone } = useContext(BoxGroupContext);
  // Deferred, so that of all the messages that appear together, this field's is scrolled to last.
  const around = useDeferredValue(views);
  const box = useScrollIntoView(inUse && `typed ${value}`, around);
  const textStyle = {
    ...(keypad ? fontSpec.bold : fontSpec.regular),
    fontSize: scaleFont(keypad ? 'lead' : 'body'),
    color: palette.ink,
  };
  const colours = boxColours('card', inUse ? 'accent' : 'edge');
  return (
    <View ref={labelled} style={flexStyles.closeStack}>
      {isShown && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <View
        ref={box}
        collapsable={false}
        testID={inUse ? 'box-in-use' : undefined}
        style={[styles.box, inUse && styles.focused, colours]}
      >
        {before && (
          <AppText size="lead" bold aria-hidden style={styles.sign}>
            {before}
          </AppText>
        )}
        <TextInput
          aria-label={spoken}
          accessibilityLanguage={language}
          allowFontScaling={false}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          placeholderTextColor={palette.quiet}
          style={[styles.input, before ? styles.afterSign : null, textStyle]}
          {...inputProps}
          value={inUse ? value : (formatted ?? value)}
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
      {helper && hasHelper ? <NumberWords size="small">{helper}</NumberWords> : null}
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
  sign: { paddingLeft: SPACE.snug },
  afterSign: { paddingLeft: 2 },
  unit: { paddingHorizontal: SPACE.snug },
});
