/** What lies on the balance during a step that does the same to both sides. */
import { asTerm, repeated } from '@/services/numbers';
import type { Step } from '@/types/outcome';
import type { MessageKey } from '@/types/phrase';
import type { Fill, Load, Pans } from '@/types/pictures';

const MOST_COUNTERS = 20;
const ROW = 5;
const UNKNOWN: Load = { kind: 'unknown' };

const CHANGE_SIGNS: Partial<Record<MessageKey, string>> = {
  'rule.bothSides.add': '+',
  'rule.bothSides.subtract': '-',
  'rule.bothSides.multiply': '*',
  'rule.bothSides.divide': '/',
};

const counters = (count: number, fill: Fill): Load[] => repeated({ kind: 'counter', fill }, count);

/** Rows of five, the full ones at the denominator. */
function stacked(loads: readonly Load[]): Load[][] {
  const rows = Math.ceil(loads.length / ROW);
  return Array.from({ length: rows }, (_, row) =>
    loads.slice(row * ROW, (row + 1) * ROW)
  ).reverse();
}

function counterPans(hidden: string, total: number): Pans | null {
  if (!Number.isInteger(total) || total < 1 || total > MOST_COUNTERS) return null;
  if (!/^(\d+[+*]\?|\?[+*]\d+)$/.test(hidden)) return null;
  const known = Number(hidden.replace(/\D/g, ''));
  if (hidden.includes('+')) {
    if (known > total) return null;
    const gone = counters(known, 'gone');
    return [
      stacked(hidden[0] === '?' ? [UNKNOWN, ...gone] : [...gone, UNKNOWN]),
      stacked([...gone, ...counters(total - known, 'first')]),
    ];
  }
  const each = total / known;
  if (!Number.isInteger(each) || each > ROW || known > ROW) return null;
  // One row for each "?", with one share picked out.
  return [
    repeated([UNKNOWN], known),
    [counters(each, 'second'), ...repeated(counters(each, 'first'), known - 1)],
  ];
}

function blockPans(step: Step, hidden: string, total: string): Pans {
  const sign = CHANGE_SIGNS[step.ruleKey];
  const number = String(step.rule.values?.number);
  const change: Load[][] = sign ? [[{ kind: 'change', text: sign + asTerm(number) }]] : [];
  const pan = (text: string): Load[][] => [...change, [{ kind: 'block', text }]];
  if (sign !== '-' || (hidden !== `?+${number}` && hidden !== `${number}+?`)) {
    return [pan(hidden), pan(total)];
  }
  const gone: Load = { kind: 'block', text: number, gone: true };
  return [[hidden[0] === '?' ? [UNKNOWN, gone] : [gone, UNKNOWN]], pan(total)];
}

export function pansFor(step: Step): Pans {
  const sides = step.before.split('=');
  const hiddenFirst = sides[0].includes('?');
  const [hidden, total] = hiddenFirst ? sides : sides.reverse();
  const counted = /^\d+$/.test(total) ? counterPans(hidden, Number(total)) : null;
  const pans = counted ?? blockPans(step, hidden, total);
  return hiddenFirst ? pans : [...pans].reverse();
}
