/** The colours and lettering that the settings add up to. */
import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import type { Settings } from '@/types/settings';

import { emsIn, type Face, FACES } from './faces';
import { type Palette, paletteFor } from './palette';
import { LARGEST_TEXT_SCALE, TYPE } from './tokens';

const TEXT_SCALES: Readonly<Record<Settings['textSize'], number>> = {
  normal: 1,
  large: 1.25,
  largest: 1.5,
};

interface Fit {
  readonly points: number;
  readonly lines: number;
}

export interface Look {
  readonly palette: Palette;
  readonly face: Face;
  /** A type size at the user's scale. Headings grow by no more points than body text does. */
  sized(size: number): number;
  /** A generous estimate of bold text's width at a size in points. */
  widthOf(text: string, points: number): number;
  /** The size, or less if that is what it takes for the longest word to fit a width. */
  fitted(text: string, size: number, width: number): number;
  /** As `sized`, but text stops growing before its longest word would have to break. */
  grown(text: string, size: number, width: number): number;
  /** How a short label fits a box on one line or two; null if it cannot at the least size. */
  boxed(text: string, size: number, least: number, width: number, height: number): Fit | null;
  lettering(points: number, strong: boolean, tone: keyof Palette, tight: boolean): TextStyle;
  /** The same look with text no larger than this scale. */
  scaledUpTo(most: number): Look;
}

export type LookChoices = Pick<Settings, 'font' | 'textSize' | 'shadeColor' | 'shadeStrength'>;

function lineStyle(face: Face, points: number, tight: boolean): TextStyle {
  const lineHeight = Math.round(points * (tight ? face.tightLeading : face.leading));
  // iOS takes all that a line lacks of the font's own height off its top, so the text sits high.
  const lift = Platform.OS === 'ios' ? (points * face.ownLeading - lineHeight) / 2 : 0;
  return { fontSize: points, lineHeight, ...(lift >= 1 && { transform: [{ translateY: lift }] }) };
}

function scaledLook(palette: Palette, face: Face, scale: number): Look {
  const sized = (size: number): number =>
    Math.round(size + (scale - 1) * Math.min(size, TYPE.body));
  function fitted(text: string, size: number, width: number): number {
    const longest = Math.max(...text.split(/[ \n\u00ad]/).map((word) => emsIn(word, face)));
    return Math.min(sized(size), Math.floor(width / longest));
  }
  const made: Record<string, TextStyle> = {};
  const smaller: Record<number, Look> = {};
  const look: Look = {
    palette,
    face,
    sized,
    widthOf: (text, points) => Math.ceil(emsIn(text, face) * points),
    fitted,
    grown: (text, size, width) => (scale === 1 ? size : Math.max(size, fitted(text, size, width))),
    boxed(text, size, least, width, height) {
      const single = Math.floor(Math.min(sized(size), width / emsIn(text, face), height));
      const halves =
        text.split(' ').length === 2
          ? Math.min(fitted(text, size, width), Math.floor(height / 2))
          : 0;
      const fit = halves > single ? { points: halves, lines: 2 } : { points: single, lines: 1 };
      return fit.points >= least ? fit : null;
    },
    lettering: (points, strong, tone, tight) =>
      (made[`${points} ${strong} ${tone} ${tight}`] ??= StyleSheet.create({
        text: {
          ...(strong ? face.strong : face.plain),
          ...lineStyle(face, points, tight),
          color: palette[tone],
        },
      }).text),
    scaledUpTo: (most) =>
      scale <= most ? look : (smaller[most] ??= scaledLook(palette, face, Math.max(1, most))),
  };
  return look;
}

export const lookFor = (choices: LookChoices, systemScale: number): Look =>
  scaledLook(
    paletteFor(choices.shadeColor, choices.shadeStrength),
    FACES[choices.font],
    Math.min(LARGEST_TEXT_SCALE, Math.max(1, systemScale) * TEXT_SCALES[choices.textSize])
  );

export const LookScope = createContext<Look>(null as never);

export const useLook = (): Look => useContext(LookScope);
