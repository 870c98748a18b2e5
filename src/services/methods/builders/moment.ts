/** One point in a method. A method describes its picture once, and asks this how each item stands. */
import type { PictureItem, PictureLabel } from '@/types/moves';
import type { Phrase, PhraseValue } from '@/types/phrase';

import type { Fact } from './facts';
import { asPhraseValue, type Sayable } from './say';

/** Writes a label around a move's number, or around the "?" that hides it. */
type Around = (found: string) => Sayable;

export interface MovePlan {
  readonly sentence: Phrase;
  readonly fact?: Fact;
  /** The number that a move finds without a fact. */
  readonly finds?: string;
  /** Takes the sentence's place in the learner's turn. Every move that finds a number has one. */
  readonly question?: Phrase;
  /** Stands above the drawing until another move has a note. */
  readonly note?: Sayable | Around;
}

/** An item is absent before `from`, new in it and then plain, and absent again from `until`. */
export interface Moment {
  /** Whether the move is this one or an earlier one. */
  reached(move: MovePlan): boolean;
  /** The same, but false while the learner is being asked for its number. */
  answered(move: MovePlan): boolean;
  item(from?: MovePlan, until?: MovePlan): PictureItem;
  label(value: Sayable, from?: MovePlan, until?: MovePlan): PictureLabel;
  /** A label of the apparatus, such as a column head. */
  guide(value: Sayable): PictureLabel;
  /** The number that a move finds, which is hidden in its turn. */
  found(move: MovePlan, around?: Around, until?: MovePlan): PictureLabel;
  /** A label that would give a move's number away, as a carried 1 does, and is hidden with it. */
  derived(value: Sayable, move: MovePlan, until?: MovePlan): PictureLabel;
  /** A move's whole fact. */
  fact(move: MovePlan, until?: MovePlan): PictureLabel;
  /** Marks an item that is already there, in the moves that use it. */
  marked<Item extends PictureItem>(item: Item, ...moves: readonly MovePlan[]): Item;
}

export const foundBy = ({ finds, fact }: MovePlan): string | undefined => finds ?? fact?.found;

function withZeros(value: PhraseValue): PhraseValue {
  if (typeof value !== 'object') return String(value).replace(/\d/g, '0');
  if ('list' in value) return { ...value, list: value.list.map(withZeros) };
  if (!('key' in value)) return value;
  const values = Object.entries(value.values ?? {}).map(([name, part]) => [name, withZeros(part)]);
  return { ...value, values: Object.fromEntries(values) };
}

export function momentOf(moves: readonly MovePlan[], current: MovePlan, asking: boolean): Moment {
  const reached = (move: MovePlan): boolean => moves.indexOf(move) <= moves.indexOf(current);

  function item(from?: MovePlan, until?: MovePlan): PictureItem {
    if ((from && !reached(from)) || (until && reached(until))) return { state: 'absent' };
    return { state: from === current ? 'new' : 'plain' };
  }

  function label(given: Sayable, from?: MovePlan, until?: MovePlan): PictureLabel {
    const value = asPhraseValue(given);
    const blank = { ...item(from, until), sizedAs: withZeros(value) };
    return blank.state === 'absent' ? blank : { ...blank, value };
  }

  function hideable(
    value: Sayable,
    asked: Sayable,
    move: MovePlan,
    until?: MovePlan
  ): PictureLabel {
    const shown = label(value, move, until);
    if (shown.state !== 'new') return shown;
    if (asking) return { ...shown, state: 'hidden', value: asPhraseValue(asked) };
    // Only what a fact comes to is marked as a result. A missing operand is just new.
    return !move.fact || move.fact.result === foundBy(move) ? { ...shown, state: 'found' } : shown;
  }

  return {
    reached,
    answered: (move) => reached(move) && !(asking && move === current),
    item,
    label,
    guide: (value) => ({ ...label(value), guide: true }),
    found: (move, around = (found) => found, until) =>
      hideable(around(foundBy(move) ?? ''), around('?'), move, until),
    derived: (value, move, until) => hideable(value, '?', move, until),
    fact: (move, until) => hideable(move.fact?.plain ?? '', move.fact?.asked ?? '', move, until),
    marked: (shown, ...using) =>
      shown.state === 'plain' && using.includes(current) ? { ...shown, state: 'new' } : shown,
  };
}
