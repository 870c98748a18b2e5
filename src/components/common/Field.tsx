import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { ROUND, SPACE, TARGET, TYPE, useLook } from '@/theme';

import { Print } from './Print';

export interface FieldProps extends TextInputProps {
  readonly label: string;
  /** Numbers are set large and bold. */
  readonly figures?: boolean;
  /** A unit or a button, inside the box after the text. */
  readonly after?: ReactNode;
  readonly helper?: string;
}

export function Field({
  label,
  figures = false,
  after,
  helper,
  ...input
}: FieldProps): ReactElement {
  const { palette, face, sized } = useLook();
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
    <View style={styles.field}>
      <Print size={TYPE.small} strong aria-hidden>
        {label}
      </Print>
      <View style={[styles.box, focused && styles.focused, colours]}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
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
      {helper ? (
        <Print size={TYPE.small} tone="quiet">
          {helper}
        </Print>
      ) : null}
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
