/** The face of a key: its sign or digit, and its word if that fits. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Print } from '@/components/common/Print';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { type Palette, ROUND, TYPE, useLook } from '@/theme';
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
  if (OPERATOR_KEYS.includes(name)) return ['wash', 'accent', 'accent'];
  return [EDITING_KEYS.includes(name) ? 'page' : 'card', 'edge', 'ink'];
}

interface Props {
  readonly name: KeyName;
  readonly width: number;
  readonly height: number;
}

export function Keycap({ name, width, height }: Props): ReactElement {
  const look = useLook();
  const { keyWord } = useWording();
  const [worded] = useSetting('wordsOnKeys');
  const [fill, edge, ink] = coloursOf(name);
  const cap = [
    capStyles.cap,
    { height, backgroundColor: look.palette[fill], borderColor: look.palette[edge] },
  ];

  if (isDigit(name)) {
    return (
      <View style={cap}>
        <Print
          strong
          points={Math.min(look.sized(28), Math.floor((height - 2) / look.face.leading))}
        >
          {name}
        </Print>
      </View>
    );
  }
  const word = keyWord(name);
  const inside = height - 4;
  const { tightLeading } = look.face;
  const fit =
    worded &&
    look.boxed(word, TYPE.small, SMALLEST_WORD, width - 4, (inside - SMALLEST_SIGN) / tightLeading);
  const lineHeight = fit ? Math.round(fit.points * tightLeading) : 0;
  const signSize = Math.min(LARGEST_SIGN, inside - (fit ? fit.lines * lineHeight : 0));
  return (
    <View style={cap}>
      <KeySign name={name} size={signSize} colour={look.palette[ink]} />
      {fit && (
        <Print points={fit.points} tone={ink} tight style={arrange.centred}>
          {word}
        </Print>
      )}
    </View>
  );
}

export const capStyles = StyleSheet.create({
  cap: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: ROUND.key },
});
