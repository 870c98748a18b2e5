/** The three typefaces: their files, and measurements for laying text out before it is drawn. */
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import type { FontSource } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

import type { Settings } from '@/types/settings';

type Weight = Pick<TextStyle, 'fontFamily'> & { fontWeight?: '600' };

type WidthClass = 'thin' | 'letter' | 'digit' | 'broad';

export interface FontSpec {
  readonly files: Readonly<Record<string, FontSource>>;
  readonly regular: Weight;
  readonly bold: Weight;
  /** In place of a bold ÷ whose dots run into its bar, so that it reads as +. */
  readonly divideSign?: Weight;
  /** Line heights in ems: for running text, the least that clips no accent, and the font's own. */
  readonly leading: number;
  readonly tightLeading: number;
  readonly ownLeading: number;
  /** The width of its no-break space, in ems. */
  readonly noBreak: number;
  /** Generous widths of bold characters, in ems. */
  readonly widths: Readonly<Record<WidthClass, number>>;
}

const SYSTEM = Platform.select({ web: 'system-ui, sans-serif' });

export const FONTS: Readonly<Record<Settings['font'], FontSpec>> = {
  lexend: {
    files: { Lexend: Lexend_400Regular, 'Lexend-SemiBold': Lexend_600SemiBold },
    regular: { fontFamily: 'Lexend' },
    bold: { fontFamily: 'Lexend-SemiBold' },
    leading: 1.35,
    tightLeading: 1.25,
    ownLeading: 1.25,
    noBreak: 0.3,
    widths: { thin: 0.36, letter: 0.61, digit: 0.64, broad: 0.93 },
  },
  system: {
    files: {},
    regular: { fontFamily: SYSTEM },
    bold: { fontFamily: SYSTEM, fontWeight: '600' },
    leading: 1.35,
    tightLeading: 1.25,
    ownLeading: 1.25,
    noBreak: 0.3,
    widths: { thin: 0.38, letter: 0.66, digit: 0.7, broad: 0.95 },
  },
  dyslexic: {
    files: {
      OpenDyslexic: require('../../assets/fonts/OpenDyslexic-Regular.otf'),
      'OpenDyslexic-Bold': require('../../assets/fonts/OpenDyslexic-Bold.otf'),
    },
    regular: { fontFamily: 'OpenDyslexic' },
    bold: { fontFamily: 'OpenDyslexic-Bold' },
    divideSign: { fontFamily: 'OpenDyslexic' },
    leading: 1.55,
    tightLeading: 1.45,
    ownLeading: 1.75,
    noBreak: 0.82,
    widths: { thin: 0.43, letter: 0.65, digit: 0.71, broad: 0.97 },
  },
};

function classify(character: string): WidthClass {
  if (/[\sfijlrtI.,:'()!]/.test(character)) return 'thin';
  if (/[mwMW%]/.test(character) || character > '\u2e7f') return 'broad';
  return /[a-zß-ſ]/.test(character) ? 'letter' : 'digit';
}

const classes: Record<string, WidthClass> = {};

export function emsIn(text: string, { widths }: FontSpec): number {
  let ems = 0;
  for (const character of text) ems += widths[(classes[character] ??= classify(character))];
  return ems;
}
