/** The face of a key: its sign or digit, and its word if that fits. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { flexStyles } from '@/components/common/flexStyles';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, type Palette, RADII, useAppTheme } from '@/theme';
import { isDigit, type KeyName } from '@/types/keys';

import { KeySign } from './KeySign';

const SMALLEST_WORD = 10;
const SMALLEST_SIGN = 18;
const LARGEST_SIGN = 30;

const OPERATOR_KEYS: readonly KeyName[] = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'power',
  'open',
  'close',
];
const EDITING_KEYS: readonly KeyName[] = ['delete', 'clear', 'undo'];

function coloursOf(name: KeyName): [fill: keyof Palette, edge: keyof Palette, ink: keyof Palette] {
  if (name === 'equals') return ['accent', 'accent', 'onAccent'];
  if (OPERATOR_KEYS.includes(name)) return ['accentSoft', 'accent', 'accent'];
  return [EDITING_KEYS.includes(name) ? 'page' : 'card', 'edge', 'ink'];
}

interface Props {
  readonly name: KeyName;
  /** Its part of the row's width, margins included. */
  readonly share: number;
  readonly margin: number;
  readonly height: number;
}

export function KeyFace({ name, share, margin, height }: Props): ReactElement {
  const width = useAvailableWidth() * share - 2 * margin;
  const theme = useAppTheme();
  const { keyWord } = useTranslator();
  const [worded] = useSetting('wordsOnKeys');
  const [fill, edge, ink] = coloursOf(name);
  const cap = [
    keyFaceStyles.cap,
    { height, margin, backgroundColor: theme.palette[fill], borderColor: theme.palette[edge] },
  ];

  if (isDigit(name)) {
    return (
      <View style={cap}>
        <AppText
          bold
          points={Math.min(theme.scaleFont(28), Math.floor((height - 2) / theme.fontSpec.leading))}
        >
          {name}
        </AppText>
      </View>
    );
  }
  const word = keyWord(name);
  const inside = height - 4;
  const { tightLeading } = theme.fontSpec;
  const fit =
    worded &&
    theme.fitLabel(
      word,
      FONT_SIZES.small,
      SMALLEST_WORD,
      width - 4,
      (inside - SMALLEST_SIGN) / tightLeading
    );
  const lineHeight = fit ? Math.round(fit.points * tightLeading) : 0;
  const signSize = Math.min(LARGEST_SIGN, inside - (fit ? fit.lines * lineHeight : 0));
  return (
    <View style={cap}>
      <KeySign name={name} size={signSize} colour={theme.palette[ink]} />
      {fit && (
        <AppText points={fit.points} colour={ink} tight style={flexStyles.centred}>
          {word}
        </AppText>
      )}
    </View>
  );
}

export const keyFaceStyles = StyleSheet.create({
  cap: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADII.key },
});
