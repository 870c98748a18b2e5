/** What each picture draws. The engine works the amounts out; a picture does no arithmetic. */
import type { Currency, Pile } from './money';
import type { DigitChartPicture } from './moves/multiplying';
import type { Phrase, PhraseValue } from './phrase';
import type { Measure } from './units';

/** How an amount is filled. Each has its own pattern, so colour never stands alone. */
export type Fill = 'first' | 'second' | 'gone' | 'empty';

export interface Hop {
  readonly sign?: '+' | '-';
  /** Absent for a stretch of the line that is not jumped. */
  readonly size?: PhraseValue;
  /** It is passed over and not counted, as a break is. */
  readonly skipped?: boolean;
  /** Its part of the line's length, from 0 to 1. */
  readonly share: number;
}

export interface PieAmount {
  readonly text: string;
  readonly wholes: number;
  readonly filled: number;
  readonly pieces: number;
}

export interface Portion {
  /** From 0 to 1. */
  readonly share: number;
  readonly fill: Fill;
}

export interface CalendarDay {
  readonly number: number;
  /** For a day that is counted: in a whole week, or after the last one. */
  readonly shading?: 'week' | 'leftOver';
  /** The count starts from it or ends on it. */
  readonly ringed: boolean;
}

export interface LegendRow {
  readonly fill: Fill;
  readonly title: PhraseValue;
  readonly detail?: PhraseValue;
}

/** A number line from `low` to `high`, cut into equal parts. */
export interface LineScale {
  readonly low: string;
  readonly high: string;
  readonly parts: number;
  /** The number in the middle, where that matters. */
  readonly halfway?: string;
  /** The end that the number is rounded to. */
  readonly nearer?: 'low' | 'high';
}

/** One place on a double number line, in the units of both lines. */
export interface LinedUp {
  readonly top: Measure;
  readonly bottom: Measure;
  readonly share: number;
}

export interface LineMark {
  readonly value: string;
  /** How far along the line it is, from 0 to 1. */
  readonly share: number;
}

export interface ClockArc {
  readonly from: number;
  readonly sweep: number;
  readonly ends: readonly [PhraseValue, PhraseValue];
}

/** A whole and its parts, as two bars of the same length. */
export interface PartWholeBars {
  readonly wholeFill: Fill;
  readonly wholeFirst: boolean;
  readonly parts: readonly Portion[];
  /** Where each of the two smaller numbers is along the parts, from 0 to 1. A count has no place. */
  readonly places: Readonly<Partial<Record<'first' | 'second', number>>>;
  readonly unknown?: 'first' | 'second' | 'whole';
}

export interface CashGroup {
  readonly label?: Phrase;
  readonly piles: readonly Pile[];
  /** It is in place of those above, not as well as them. */
  readonly isAlternative?: boolean;
}

interface Drawings {
  barModel: PartWholeBars;
  frames: { counters: readonly Fill[] };
  /** Stops run from left to right, with a hop between each two. */
  jumps: { stops: readonly PhraseValue[]; hops: readonly Hop[]; backwards: boolean };
  between: LineScale & LineMark;
  /** The smaller number comes first. */
  pair: LineScale & { marks: readonly LineMark[] };
  /** Where there is no room for all that is `labelled`, the first come first. */
  doubleLine: { parts: number; mark: LinedUp; labelled: readonly LinedUp[] };
  digits: { chart: DigitChartPicture };
  /** `bare` leaves out the fractions, where they already stand beside the picture. */
  pies: { amounts: readonly PieAmount[]; sign?: string; bare?: boolean };
  cash: { currency: Currency; groups: readonly CashGroup[] };
  square: { portions: readonly Portion[] };
  bars: { bars: readonly { label: PhraseValue; portions: readonly Portion[] }[] };
  /** A week runs from Monday to Sunday, with null for the days of another month. */
  calendar: { months: readonly { title: PhraseValue; weeks: (CalendarDay | null)[][] }[] };
  /** Heights run from 0 to 1. `zero` is given where the bars stand on a floor below it. */
  levelled: { bars: readonly { label: string; share: number }[]; level: number; zero?: number };
  blocks: { thousands: number; hundreds: number; tens: number; ones: number };
  /** Angles are in degrees, clockwise from 12. Only a clock that stands for a time has hands. */
  clock: { hands?: Readonly<Record<'hour' | 'minute', number>>; arc?: ClockArc };
}

export type PictureOf<Kind extends keyof Drawings> = Readonly<Drawings[Kind]> & {
  readonly kind: Kind;
  /** The picture as one spoken sentence. */
  readonly says: Phrase;
  readonly captions?: readonly Phrase[];
  readonly legend?: readonly LegendRow[];
};

export type Picture = { [Kind in keyof Drawings]: PictureOf<Kind> }[keyof Drawings];
