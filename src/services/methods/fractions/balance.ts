/** A step that rearranges an equation, on a balance. */
import { asTerm, asWorking } from '@/services/numbers';
import type { BalancePicture, Described, MovePicture, Pan } from '@/types/moves';
import type { Balance, Step } from '@/types/outcome';

import { type MethodPlan, type Moment, momentOf, type MovePlan, say } from '../builders';
import { asResult, isCurrent, shownIf } from './labels';
import type { CounterPlan } from './panCounters';
import { type BalanceMove, type Loads, rearranging, type Side } from './rearranging';

function loadOn(
  now: Moment,
  moves: readonly BalanceMove[],
  side: Side,
  hasResult: boolean
): Pan['load'] {
  const written = moves
    .flatMap((move) => (move.loads ? { move, text: move.loads[side] } : []))
    .filter(({ text }, at, all) => hasResult || text !== all[at - 1]?.text);
  return written.map(({ move, text }, at) => {
    const label = now.label(text, at > 0 ? move : undefined, written[at + 1]?.move);
    if (!hasResult || move !== moves.at(-1)) return label;
    return move.finds ? now.found(move) : asResult(label);
  });
}

function changeOn(now: Moment, moves: readonly BalanceMove[], side: Side): Pan['change'] {
  return moves.flatMap((move, at) => {
    if (!move.change?.on.includes(side)) return [];
    const { sign, term } = move.change;
    const until = moves.slice(at).find(({ loads }) => loads);
    const label = move.finds ? now.found(move, asTerm, until) : now.label(term, move, until);
    // Both pans' changes are marked alike for as long as they show.
    const isShown = label.state === 'plain' || label.state === 'found';
    return { ...label, sign, state: isShown ? 'new' : label.state };
  });
}

function countersOn(
  now: Moment,
  moves: readonly BalanceMove[],
  side: Side,
  rows: readonly CounterPlan[][]
): Pan['counters'] {
  const taking = moves.find(({ change }) => change?.on.includes(side));
  return rows.map((row) =>
    row.map(({ unknown, leaves }) => {
      const gone = leaves && taking !== undefined && now.reached(taking);
      const item = gone ? now.item(taking, moves.at(-1)) : now.item();
      const label = unknown ? shownIf(item.state !== 'absent', now.guide('?')) : undefined;
      return { ...item, gone, label };
    })
  );
}

/** A pan's load and change, as one sum. */
const sumOn = ({ load, change }: Pan): string =>
  [...load, ...change].map(({ sign = '', value }) => (value ? sign + String(value) : '')).join('');

export function onBalance(
  step: Step,
  balance: Balance
): MethodPlan & { readonly summary: MovePlan } {
  const order: readonly Side[] = balance.sides[0].includes('?')
    ? ['hidden', 'other']
    : ['other', 'hidden'];
  const [before, after] = [balance.sides, step.after.split('=')].map((sides): Loads => {
    const on = (side: Side): string => asWorking(sides[order.indexOf(side)], balance.inFractions);
    return { hidden: on('hidden'), other: on('other') };
  });
  const opening: BalanceMove = { sentence: say('moves.fractions.balance.start'), loads: before };
  const { counters, summary = opening, ...rest } = rearranging(balance, after);
  const moves = [opening, ...rest.moves];
  const resultSide = order[step.resultStart === 0 ? 0 : 1];

  function draw(now: Moment): Described<BalancePicture> {
    const pans = order.map((side) => ({
      load: loadOn(now, moves, side, side === resultSide),
      change: changeOn(now, moves, side),
      counters: countersOn(now, moves, side, counters?.[side] ?? []),
    }));
    const [left, right] = pans.map(sumOn);
    const tilt = moves.find((move) => isCurrent(now, move))?.tilt;
    if (!tilt)
      return { kind: 'balance', pans, tilt: 0, says: say('picture.balance', { left, right }) };
    const says = say('moves.fractions.says.tipped', { left, right });
    return { kind: 'balance', pans, tilt: order[0] === 'hidden' ? tilt : -tilt, says };
  }
  return { name: 'moves.fractions.name.balance', result: after[resultSide], moves, draw, summary };
}

/** The one picture that a step's card shows while its method is closed. */
export function balancePicture(step: Step, balance: Balance): MovePicture {
  const { moves, draw, summary } = onBalance(step, balance);
  return { ...draw(momentOf(moves, summary, false)), notes: [] };
}
