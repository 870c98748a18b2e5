/** The colours and text styles that the settings add up to. */
import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Settings } from '@/types/settings';

import { emsIn, FONTS, type FontSpec } from './fonts';
import {
  COLOUR_SCHEMES,
  type ColourRole,
  type ColourScheme,
  type SchemeName,
  tinted,
} from './palette';
import { FONT_SIZES, type FontSizeName, LARGEST_TEXT_SCALE } from './tokens';

const TEXT_SCALES: Readonly<Record<Settings['textSize'], number>> = {
  normal: 1,
  large: 1.25,
  largest: 1.5,
};

export interface AppTheme extends ColourScheme {
  readonly fontSpec: FontSpec;
  /** A type size at the user's scale. Headings grow by no more points than body text does. */
  scaleFont(size: FontSizeName | number): number;
  /** A generous estimate of bold text's width at a size in points. */
  estimateTextWidth(text: string, points: number): number;
  /** The size, or less if that is what it takes for the longest word to fit a width. */
  shrinkToFit(text: string, size: number, width: number): number;
  /** As `shrinkToFit`, but a heading shrinks only to body size, and other text only stops growing. */
  growToFit(text: string, size: number, width: number): number;
  /** A box's background and border. */
  boxColours(fill: ColourRole, edge?: ColourRole): ViewStyle;
  textStyleFor(points: number, bold: boolean, colour: ColourRole, tight: boolean): TextStyle;
  /** The same theme with text no larger than this scale. */
  scaledUpTo(most: number): AppTheme;
}

type ThemeSettings = Pick<Settings, 'font' | 'textSize' | 'shadeColor' | 'shadeStrength'>;

function lineStyle(fontSpec: FontSpec, points: number, tight: boolean): TextStyle {
  const lineHeight = Math.round(points * (tight ? fontSpec.tightLeading : fontSpec.leading));
  // iOS takes all that a line lacks of the font's own height off its top, so the text sits high.
  const lift = Platform.OS === 'ios' ? (points * fontSpec.ownLeading - lineHeight) / 2 : 0;
  return { fontSize: points, lineHeight, ...(lift >= 1 && { transform: [{ translateY: lift }] }) };
}

function scaledTheme(colours: ColourScheme, fontSpec: FontSpec, scale: number): AppTheme {
  const { palette } = colours;
  function scaleFont(size: FontSizeName | number): number {
    const points = typeof size === 'number' ? size : FONT_SIZES[size];
    return Math.round(points + (scale - 1) * Math.min(points, FONT_SIZES.body));
  }
  function shrinkToFit(text: string, size: number, width: number): number {
    const longest = Math.max(...text.split(/[ \n\u00ad]/).map((word) => emsIn(word, fontSpec)));
    return Math.min(scaleFont(size), Math.floor(width / longest));
  }
  // Each style is made once, so a view that is drawn again has nothing to compare or convert.
  const boxes: Record<string, ViewStyle> = {};
  const texts: Record<string, TextStyle> = {};
  const smaller: Record<number, AppTheme> = {};
  const theme: AppTheme = {
    ...colours,
    fontSpec,
    scaleFont,
    estimateTextWidth: (text, points) => Math.ceil(emsIn(text, fontSpec) * points),
    shrinkToFit,
    growToFit: (text, size, width) =>
      scale === 1 && size <= FONT_SIZES.body
        ? size
        : Math.max(Math.min(size, FONT_SIZES.body), shrinkToFit(text, size, width)),
    boxColours: (fill, edge = fill) =>
      (boxes[`${fill} ${edge}`] ??= StyleSheet.create({
        box: { backgroundColor: palette[fill], borderColor: palette[edge] },
      }).box),
    textStyleFor: (points, bold, colour, tight) =>
      (texts[`${points} ${bold} ${colour} ${tight}`] ??= StyleSheet.create({
        text: {
          ...(bold ? fontSpec.bold : fontSpec.regular),
          ...lineStyle(fontSpec, points, tight),
          color: palette[colour],
        },
      }).text),
    scaledUpTo: (most) =>
      scale <= most ? theme : (smaller[most] ??= scaledTheme(colours, fontSpec, Math.max(1, most))),
  };
  return theme;
}

export const buildTheme = (
  choices: ThemeSettings,
  systemScale: number,
  scheme: SchemeName = 'light'
): AppTheme =>
  scaledTheme(
    tinted(COLOUR_SCHEMES[scheme], choices.shadeColor, choices.shadeStrength),
    FONTS[choices.font],
    Math.min(LARGEST_TEXT_SCALE, Math.max(1, systemScale) * TEXT_SCALES[choices.textSize])
  );

export const AppThemeContext = createContext<AppTheme>(null as never);

export const useAppTheme = (): AppTheme => useContext(AppThemeContext);
