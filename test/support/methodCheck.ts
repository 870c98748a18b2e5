/** Checks every line and picture of a step's methods against the reference evaluator. */
import { roughEstimateFor } from '@/services/methods';
import { methodsFor, offersMethod } from '@/services/methods/lines/methodsFor';

import { exactly, holds, roughly } from './reference';

const agree = (a, b) => holds(`${a}=${b}`);

const fromDigits = (places, digits) =>
  digits.map((digit, at) => `${digit || 0}*10^${places[at]}`).join('+');

const shareOfAll = (portions) => portions.reduce((sum, { share }) => sum + share, 0);
const near = (a, b) => Math.abs(a - b) < 1e-4;

/** For each kind of picture: whether it holds together, and the amounts that it draws. */
const DRAWN = {
  frames: ({ counters, says }) => [
    counters.length === Number(says.values.all),
    String(counters.filter((fill) => fill !== 'gone').length),
  ],
  jumps: ({ stops, hops }) => [
    hops.every((hop, at) => !hop.size || agree(`${stops[at]}+${hop.size}`, stops[at + 1])),
    stops[0],
    hops.at(-1).size ? stops.at(-1) : stops.at(-2),
  ],
  between: ({ low, high, value, share }) => [
    near(roughly(`(${value}-${low})/(${high}-${low})`), share),
    value,
  ],
  columns: ({ sign, columns }) => {
    const places = columns.map(({ place }) => place);
    const row = (pick) => `(${fromDigits(places, columns.map(pick))})`;
    const [top, bottom, result] = ['top', 'bottom', 'result'].map((name) =>
      row((cell) => cell[name])
    );
    const exchangesKeepValue =
      sign === '+' ||
      agree(
        row((cell) => cell.above || cell.top),
        top
      );
    return [agree(top + sign + bottom, result) && exchangesKeepValue, top, bottom, result];
  },
  dots: ({ rows, inRow, firstRows }) => [firstRows <= rows, String(rows * inRow)],
  grid: ({ across, down, cells }) => [
    cells.every((row, y) => row.every((cell, x) => agree(`${down[y]}*${across[x]}`, cell))),
    cells.flat().join('+'),
  ],
  shift: ({ places, from, to, by }) => [
    agree(`(${fromDigits(places, from)})*10^${by}`, fromDigits(places, to)),
    fromDigits(places, to),
  ],
  groups: ({ groups, each, left }) => [left < groups, String(groups), String(groups * each + left)],
  pies: ({ amounts }) => [
    amounts.every(
      (pie) => pie.pieces <= 12 && agree(pie.text, `${pie.wholes}+${pie.filled}/${pie.pieces}`)
    ),
  ],
  square: ({ portions, says }) => [near(shareOfAll(portions), roughly(says.values.shaded) / 100)],
  bars: ({ bars: [bar], legend, says }) => [
    near(shareOfAll(bar.portions), 1) &&
      agree(`${says.values.parts}*${legend[0].title.values.size}`, bar.label),
    bar.label,
  ],
  blocks: ({ thousands, hundreds, tens, ones }) => [true, `${thousands}${hundreds}${tens}${ones}`],
};

function faultsInMethod(step, { lines, picture, result }) {
  const faults = [];
  const texts = lines.flatMap(({ values }) =>
    Object.values(values).filter((value) => typeof value === 'string')
  );
  for (const sum of texts.filter((text) => /.=./.test(text))) {
    if (!agree(...sum.split('='))) faults.push(`${sum} is false`);
  }
  for (const { key, values } of lines) {
    if (key === 'method.split' && !agree(values.number, `${values.first}+${values.second}`))
      faults.push('splits wrongly');
  }
  const answer = step.after.slice(step.resultStart, step.resultEnd);
  const end = lines.at(-1).values.sum?.split('=')[1];
  if (!end || !agree(answer, end)) faults.push(`ends at ${end}, not ${answer}`);
  if (result !== end) faults.push(`gives ${result} as its result, but ends at ${end}`);

  const size = (text) => exactly(text).replace('-', '');
  const numbers = [...texts, ...step.operands]
    .join(' ')
    .match(/[\d.|]+%?/g)
    .map(size);
  for (const drawing of [picture, ...lines.map((each) => each.picture)].filter(Boolean)) {
    const [sound, ...amounts] = DRAWN[drawing.kind](drawing);
    if (!sound || !amounts.every((amount) => numbers.includes(size(amount)))) {
      faults.push(`its ${drawing.kind} picture draws other amounts`);
    }
  }
  return faults;
}

export function faultsIn(step) {
  const methods = methodsFor(step);
  const faults = methods.flatMap((method) =>
    faultsInMethod(step, method).map((fault) => `${method.name}: ${fault}`)
  );
  if (offersMethod(step) !== methods.length > 0) faults.push('offers a method that it lacks');
  const check = roughEstimateFor(step)?.values;
  if (check && !agree(check.rough, check.result)) faults.push('its size check is false');
  return faults.map((fault) => `${step.operation} ${step.operands.join(' ')}: ${fault}`);
}
