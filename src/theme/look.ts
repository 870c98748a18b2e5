/** The colours and lettering that the settings add up to. */
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Settings } from '@/types/settings';

import { emsIn, type Face, FACES } from './faces';
import { type Palette, paletteFor } from './palette';
import { TYPE } from './tokens';

const TEXT_SCALES: Readonly<Record<Settings['textSize'], number>> = {
  normal: 1,
  large: 1.25,
  largest: 1.5,
};
const LARGEST_SCALE = 2;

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
  lettering(points: number, strong: boolean, tone: keyof Palette): TextStyle;
}

export type LookChoices = Pick<Settings, 'font' | 'textSize' | 'shadeColor' | 'shadeStrength'>;

export function lookFor(choices: LookChoices, systemScale: number): Look {
  const palette = paletteFor(choices.shadeColor, choices.shadeStrength);
  const face = FACES[choices.font];
  const scale = Math.min(LARGEST_SCALE, Math.max(1, systemScale) * TEXT_SCALES[choices.textSize]);
  const sized = (size: number): number =>
    Math.round(size + (scale - 1) * Math.min(size, TYPE.body));
  function fitted(text: string, size: number, width: number): number {
    const longest = Math.max(...text.split(/[ \n\u00ad]/).map((word) => emsIn(word, face)));
    return Math.min(sized(size), Math.floor(width / longest));
  }
  const made: Record<string, TextStyle> = {};
  return {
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
    lettering: (points, strong, tone) =>
      (made[`${points} ${strong} ${tone}`] ??= StyleSheet.create({
        text: {
          ...(strong ? face.strong : face.plain),
          fontSize: points,
          lineHeight: Math.round(points * face.leading),
          color: palette[tone],
        },
      }).text),
  };
}

export const LookScope = createContext<Look>(null as never);

export const useLook = (): Look => useContext(LookScope);
