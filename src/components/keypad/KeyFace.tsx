/** The face of a key: its sign or digit, and its word if that fits. */
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import {
  type AppTheme,
  type ColourRole,
  emsIn,
  FONT_SIZES,
  RADII,
  SPACE,
  useAppTheme,
} from '@/theme';
import { isDigit, type KeyName } from '@/types/keys';
import type { Settings } from '@/types/settings';

import { KeySign } from './KeySign';
import { PairedDots } from './PairedDots';

const SMALLEST_WORD = 10;
const SMALLEST_SIGN = 18;
const LARGEST_SIGN = 30;

const OPERATOR_KEYS: readonly KeyName[] = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'power',
  'root',
  'open',
  'close',
];
const EDITING_KEYS: readonly KeyName[] = ['delete', 'clear', 'undo'];

function coloursOf(name: KeyName): [fill: ColourRole, edge: ColourRole, ink: ColourRole] {
  if (name === 'equals') return ['accent', 'accent', 'onAccent'];
  if (OPERATOR_KEYS.includes(name)) return ['accentSoft', 'accent', 'accent'];
  return [EDITING_KEYS.includes(name) ? 'page' : 'card', 'edge', 'ink'];
}

type WordFit = Readonly<Record<'points' | 'lines', number>>;

/** A word takes one line or two, whichever lets it be larger. Null if it would be too small. */
function fitWord(word: string, width: number, height: number, theme: AppTheme): WordFit | null {
  const whole = Math.min(theme.scaleFont('small'), width / emsIn(word, theme.fontSpec));
  const single = Math.floor(Math.min(whole, height));
  const halved = Math.min(theme.shrinkToFit(word, FONT_SIZES.small, width), Math.floor(height / 2));
  const breaks = word.split(' ').length === 2 && halved > single;
  const fit = breaks ? { points: halved, lines: 2 } : { points: single, lines: 1 };
  return fit.points >= SMALLEST_WORD ? fit : null;
}

export type KeyIcon = ComponentType<{ readonly size: number; readonly color: string }>;

interface Props {
  readonly name: KeyName;
  /** In place of the named key's word and sign. */
  readonly ownWord?: string;
  readonly icon?: KeyIcon;
  /** Its part of the row's width, margins included. */
  readonly share: number;
  readonly margin: number;
  readonly height: number;
  /** From the keypad, so that no key listens to the store by itself. */
  readonly settings: Pick<Settings, 'wordsOnKeys' | 'layout'>;
}

export function KeyFace({
  name,
  ownWord,
  icon: Icon,
  share,
  margin,
  height,
  settings,
}: Props): ReactElement {
  const width = useAvailableWidth() * share - 2 * margin;
  const theme = useAppTheme();
  const { keyWord } = useTranslator();
  const [fill, edge, ink] = coloursOf(name);
  const cap = [keyFaceStyles.cap, { height, margin }, theme.boxColours(fill, edge)];

  if (isDigit(name)) {
    const pitch = Math.min(height, width) / 6.5;
    const tallest = Math.floor((height - 2) / theme.fontSpec.leading);
    return (
      <View style={[cap, keyFaceStyles.digit]}>
        <AppText bold points={Math.min(theme.scaleFont('headline'), tallest)}>
          {name}
        </AppText>
        {settings.layout === 'magnitude' && (
          <View
            style={[
              keyFaceStyles.dots,
              { width: 2 * pitch + 2, height: 5 * pitch + 2 },
              theme.boxColours('accentSoft'),
            ]}
          >
            <PairedDots amount={Number(name)} pitch={pitch} />
          </View>
        )}
      </View>
    );
  }
  const word = ownWord ?? keyWord(name);
  const inside = height - 4;
  const { tightLeading } = theme.fontSpec;
  const fit =
    settings.wordsOnKeys &&
    fitWord(word, width - 4, (inside - SMALLEST_SIGN) / tightLeading, theme);
  const wordHeight = fit ? fit.lines * Math.round(fit.points * tightLeading) : 0;
  const size = Math.min(LARGEST_SIGN, inside - wordHeight);
  return (
    <View style={cap}>
      {Icon ? (
        <Icon size={size} color={theme.palette[ink]} />
      ) : (
        <KeySign name={name} size={size} colour={ink} />
      )}
      {fit && (
        <AppText points={fit.points} colour={ink} tight style={flexStyles.centred}>
          {word}
        </AppText>
      )}
    </View>
  );
}

export const keyFaceStyles = StyleSheet.create({
  cap: { ...flexStyles.middle, borderWidth: 1, borderRadius: RADII.key },
  // Without a panel of its own, the dot beside 1 would look like a point.
  dots: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 1, borderRadius: 4 },
  digit: { flexDirection: 'row', gap: SPACE.hair },
});
