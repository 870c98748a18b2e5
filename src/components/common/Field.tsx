import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useWording } from '@/i18n';
import { ROUND, SPACE, TARGET, TYPE, useLook } from '@/theme';

import { NumberWords } from './InWords';
import { Print } from './Print';
import { useScrollIntoView } from './ScrollArea';

export interface FieldProps extends TextInputProps {
  readonly label: string;
  /** Numbers are set large and bold. */
  readonly figures?: boolean;
  /** A unit or a button, inside the box after the text. */
  readonly after?: ReactNode;
  readonly helper?: string;
  /** For a browser's Enter key. On a phone, Done only puts the keyboard away. */
  readonly onEnter?: () => void;
}

export function Field({
  label,
  figures = false,
  after,
  helper,
  onEnter,
  ...input
}: FieldProps): ReactElement {
  const { palette, face, sized } = useLook();
  const { t, language } = useWording();
  const [focused, setFocused] = useState(false);
  const lettering = {
    ...(figures ? face.strong : face.plain),
    fontSize: sized(figures ? TYPE.lead : TYPE.body),
    color: palette.ink,
  };
  const colours = {
    backgroundColor: palette.card,
    borderColor: focused ? palette.accent : palette.edge,
  };
  return (
    <View ref={useScrollIntoView(focused)} style={styles.field}>
      <Print size={TYPE.small} strong aria-hidden>
        {label}
      </Print>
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
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          onSubmitEditing={Platform.select({ web: onEnter })}
          placeholderTextColor={palette.quiet}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, lettering]}
          {...input}
        />
        {typeof after === 'string' ? (
          <Print size={TYPE.lead} strong style={styles.unit}>
            {after}
          </Print>
        ) : (
          after
        )}
      </View>
      {helper ? <NumberWords size={TYPE.small}>{helper}</NumberWords> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.hair },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: ROUND.key,
    borderWidth: 1,
    padding: 2,
  },
  focused: { borderWidth: 3, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingLeft: SPACE.snug,
    paddingVertical: 0,
  },
  unit: { paddingHorizontal: SPACE.snug },
});
