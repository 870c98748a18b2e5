/** Lays a move's picture out with the largest text at which it fits its frame. */
import { shallow } from 'zustand/shallow';

import type { Translator } from '@/i18n';
import { LANGUAGES } from '@/services/words';
import { type AppTheme, FONT_SIZES, SPACE } from '@/theme';
import type { AnyPicture, MovePicture } from '@/types/moves';

import { ADDING_DRAWERS } from './adding';
import { DIVIDING_DRAWERS } from './dividing';
import type { Drawer, Drawers, Drawing, Room, Size } from './drawing';
import { FRACTIONS_DRAWERS } from './fractions';
import { labelSize } from './labelText';
import { MULTIPLYING_DRAWERS } from './multiplying';
import { drawNumberLine } from './numberLine';
import { drawNotes, drawWritten } from './written';

const DRAWERS: Drawers<AnyPicture> = {
  numberLine: drawNumberLine,
  written: drawWritten,
  ...ADDING_DRAWERS,
  ...MULTIPLYING_DRAWERS,
  ...DIVIDING_DRAWERS,
  ...FRACTIONS_DRAWERS,
};

/** The frame on a phone of 360 × 640, and the size of its labels. Both grow together. */
export const PHONE_FRAME: Size = { width: 296, height: 200 };
const PHONE_POINTS = 18;
const SHRINK_BY = 0.92;

export interface FittedDrawing extends Drawing {
  readonly points: number;
}

export interface FittedPicture extends Size {
  readonly notes?: FittedDrawing;
  readonly drawing: FittedDrawing;
  /** Of the notes and the drawing, without the frame's empty part. */
  readonly drawnHeight: number;
}

export const NOTES_GAP = SPACE.hair;

function layOut(
  picture: MovePicture,
  frame: Size,
  theme: AppTheme,
  translator: Translator
): FittedPicture {
  function fit(draw: (room: Room) => Drawing, size: Size, points: number): FittedDrawing {
    const drawing = draw({
      ...size,
      points,
      smallPoints: Math.max(FONT_SIZES.small, Math.round(points * 0.75)),
      tight: points <= theme.scaleFont('small'),
      translator,
      language: LANGUAGES[translator.language],
      sizeOf: (label, own = points) => labelSize(label, own, theme, translator),
    });
    const fits = drawing.width <= size.width && drawing.height <= size.height;
    if (fits || points <= FONT_SIZES.small) return { ...drawing, points };
    return fit(draw, size, Math.max(FONT_SIZES.small, Math.floor(points * SHRINK_BY)));
  }

  const growth = Math.min(frame.width / PHONE_FRAME.width, frame.height / PHONE_FRAME.height);
  const grown = Math.min(FONT_SIZES.headline, Math.floor(PHONE_POINTS * growth));
  const largest = Math.max(theme.scaleFont(PHONE_POINTS), grown);
  const notes =
    picture.notes.length > 0
      ? fit(
          (room) => drawNotes(picture.notes, room),
          { ...frame, height: frame.height / 4 },
          largest
        )
      : undefined;
  const above = notes ? notes.height + NOTES_GAP : 0;
  const drawer = DRAWERS[picture.kind] as Drawer<AnyPicture>;
  const below = { ...frame, height: frame.height - above };
  const drawing = fit((room) => drawer(picture, room), below, largest);
  return {
    notes,
    drawing,
    drawnHeight: above + drawing.height,
    width: Math.max(frame.width, drawing.width, notes?.width ?? 0),
    height: Math.max(frame.height, above + drawing.height),
  };
}

/** A picture is measured before it is drawn, mostly in the same frame. */
const lastFits = new WeakMap<MovePicture, { inputs: unknown[]; fitted: FittedPicture }>();

/** No smaller than the frame. It is larger only where the smallest readable text does not fit. */
export const fitPicture: typeof layOut = (picture, frame, theme, translator) => {
  const inputs = [frame.width, frame.height, theme, translator];
  const last = lastFits.get(picture);
  if (last && shallow(last.inputs, inputs)) return last.fitted;
  const fitted = layOut(picture, frame, theme, translator);
  lastFits.set(picture, { inputs, fitted });
  return fitted;
};
