/** A drawer is a plain function: given a picture and its room, it places shapes and labels. */
import type { Translator } from '@/i18n';
import type { LanguageTable } from '@/services/words/languageTable';
import type { ColourRole } from '@/theme';
import type { AnyPicture, ItemState, PictureLabel } from '@/types/moves';

import type { Point } from '../paths';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** How something new comes in. With neither, it fades in where it is. */
export interface Arrival {
  /** How far from its place it starts. */
  readonly slidesBy?: Point;
  readonly growsFrom?: Point;
}

export interface PlacedShape extends Arrival {
  /** Many marks of one kind go in one shape, which is far cheaper than one shape each. */
  readonly d: string | readonly string[];
  /** Plain unless given. The colours below are for that state; the others bring their own. */
  readonly state?: ItemState;
  readonly fill?: ColourRole;
  readonly stroke?: ColourRole;
  readonly weight?: number;
  /** It arrives when it is new, but in its own colours. */
  readonly keepsColours?: boolean;
}

export interface PlacedLabel extends PictureLabel, Pick<Arrival, 'slidesBy'> {
  /** Its centre, or the middle of the edge named in `align`. */
  readonly at: Point;
  readonly align?: 'left' | 'right';
  /** While it is plain. */
  readonly colour?: ColourRole;
  readonly points?: number;
  /** Sets each digit in a column of this width, with any decimal point between two columns. */
  readonly columnWidth?: number;
}

/** Shapes are painted in order, and labels over them. Its size is what it needs, fitting or not. */
export interface Drawing extends Size {
  readonly shapes: readonly PlacedShape[];
  readonly labels: readonly PlacedLabel[];
}

/** A drawing that is larger than its room is asked for again, with smaller text. */
export interface Room extends Size {
  /** The size of labels, and of lesser ones such as a carried digit. */
  readonly points: number;
  readonly smallPoints: number;
  /** Text is as small as this user likes it, so give up something else if that will make it fit. */
  readonly tight: boolean;
  readonly translator: Translator;
  readonly language: LanguageTable;
  /** With room for its mark. It is the same in every state. */
  sizeOf(label: PictureLabel, points?: number): Size;
}

export type Drawer<Picture> = (picture: Picture, room: Room) => Drawing;

export type Drawers<Picture extends AnyPicture> = {
  readonly [Kind in Picture['kind']]: Drawer<Extract<Picture, { kind: Kind }>>;
};

export const isMarked = (state: ItemState = 'plain'): state is 'new' | 'found' | 'hidden' =>
  state !== 'plain' && state !== 'absent';

/** For what belongs to an item but is never marked with it, such as the line to its label. */
export const unmarked = (state: ItemState): ItemState => (state === 'absent' ? state : 'plain');

/** Each move places everything anew. What comes out the same need not be rendered again. */
export const isSameData = (a: object, b: object): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

export const MARK_COLOURS = {
  new: { fill: 'stepHighlight', stroke: 'stepHighlightEdge' },
  found: { fill: 'resultHighlight', stroke: 'resultHighlightEdge' },
  hidden: { fill: 'card', stroke: 'accent' },
} as const satisfies Record<string, Record<'fill' | 'stroke', ColourRole>>;
