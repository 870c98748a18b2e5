/** The moves of each way to rearrange an equation, and what they do to the balance. */
import { asTerm, asWorking, compare, OPERATE, parseRational } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { PictureLabel } from '@/types/moves';
import type { Balance, BothSidesChange } from '@/types/outcome';

import { type MovePlan, say } from '../builders';
import { panCounters, type PanCounters } from './panCounters';

export type Side = keyof PanCounters;
export type Loads = Readonly<Record<Side, string>>;

export interface BalanceMove extends MovePlan {
  /** What the pans hold from this move on. */
  readonly loads?: Loads;
  /** What is done to some of the pans, until their loads are written anew. */
  readonly change?: {
    readonly on: readonly Side[];
    readonly sign: PictureLabel['sign'];
    readonly term: string;
  };
  /** 1 while the pan with the "?" is heavier, and −1 while it is lighter. */
  readonly tilt?: number;
}

export interface Rearranging {
  readonly moves: readonly BalanceMove[];
  readonly counters?: PanCounters;
  /** The move that sums it up, if not the equation as it stood. */
  readonly summary?: BalanceMove;
}

type Shown = (text: string) => string;

const BOTH = ['hidden', 'other'] as const;

function onBothSides(change: BothSidesChange, after: Loads, shown: Shown): Rearranging {
  const { operator, kind } = change;
  const [total, by] = [change.total, change.number].map(parseRational);
  const number = shown(change.number);
  const done = { sign: KEY_SIGNS[operator], term: asTerm(number) };
  const undo: BalanceMove = {
    sentence: say(`moves.fractions.balance.${kind === 'opposite' ? kind : operator}`, { number }),
    change: { ...done, on: ['hidden'] },
    tilt: compare(OPERATE[operator](total, by), total),
  };
  const match: BalanceMove = {
    sentence: say('moves.fractions.balance.match'),
    question: say('moves.fractions.balance.askMatch'),
    finds: number,
    change: { ...done, on: ['other'] },
  };
  const asked = kind === 'opposite' && {
    question: say('moves.signs.askSigned'),
    finds: after.other,
  };
  const left = { sentence: say('moves.fractions.balance.left'), loads: after, ...asked };
  return { moves: [undo, match, left], counters: panCounters(change), summary: match };
}

/** `10 − ? = 4` becomes `10 = 4 + ?`, and then `10 − 4 = ?`. */
function findTaken(start: string, total: string, after: Loads): BalanceMove[] {
  const taken = after.hidden === '?' ? '?' : `(${after.hidden})`;
  const left = say('moves.fractions.balance.left');
  return [
    {
      sentence: say('moves.fractions.balance.putBack'),
      change: { on: BOTH, sign: '+', term: taken },
    },
    { sentence: left, loads: { hidden: start, other: `${total}+${taken}` } },
    {
      sentence: say('moves.fractions.balance.offBoth', { number: total }),
      question: say('moves.fractions.balance.askOffBoth'),
      finds: total,
      change: { on: BOTH, sign: '-', term: asTerm(total) },
    },
    { sentence: left, loads: { hidden: after.other, other: after.hidden } },
    { sentence: say('moves.fractions.balance.swap'), loads: after },
  ];
}

export function rearranging({ change, inFractions }: Balance, after: Loads): Rearranging {
  const shown: Shown = (text) => asWorking(text, inFractions);
  switch (change.kind) {
    case 'bothSides':
    case 'opposite':
      return onBothSides(change, after, shown);
    case 'findTaken':
      return { moves: findTaken(shown(change.start), shown(change.total), after) };
    case 'rewrite': {
      const sentence = say('moves.fractions.balance.rewrite');
      const texts = change.via ? [shown(change.via), after.hidden] : [after.hidden];
      return { moves: texts.map((hidden) => ({ sentence, loads: { ...after, hidden } })) };
    }
  }
}
