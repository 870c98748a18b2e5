/** The rules that every method keeps, checked against the reference evaluator. */
import { methodsFor, offersMethod } from '@/services/methods';
import { asWorking, isPlainNumber } from '@/services/numbers';

import { labelsOn, missingFrom, numbersIn, numbersInSum, numbersOn } from './moveNumbers';
import { exactly, holds } from './reference';
import { TRANSLATORS } from './sums';

const MOST_WORDS = 12;
const SIGNS = { add: '+', subtract: '-', multiply: '*', divide: '/' };

const agree = (a, b) => a === b || holds(`${a}=${b}`);
const isAmong = (numbers, number) => numbers.some((other) => exactly(other) === exactly(number));
const drawn = (picture) => JSON.stringify({ ...picture, says: null });
const rooms = (picture) => JSON.stringify(labelsOn(picture).map(({ sizedAs }) => sizedAs));

function* wordingFaults({ sentence, fact = '', picture }) {
  const english = TRANSLATORS[0].toFigures(sentence);
  if (english.split(/[ \n\u00a0]+/).length > MOST_WORDS) yield `“${english}” is too long`;
  const labels = labelsOn(picture).flatMap(({ value }) => (value?.key ? value : []));
  for (const { toFigures, toSpeechText } of TRANSLATORS) {
    const texts = [
      toSpeechText(sentence, fact, picture.says),
      ...[sentence, ...labels].map(toFigures),
    ];
    yield* texts.filter((text) => /NaN|undefined|Infinity|\{\{|\[object/.test(text));
  }
}

/** A number that was in view before, or is elsewhere in the fact, gives nothing away. */
function* turnFaults({ turn, fact, picture }, before) {
  const { answer, calculation } = turn;
  const labels = labelsOn(turn.picture);
  yield* wordingFaults(turn);
  if (!labels.some(({ state }) => state === 'hidden')) yield 'hides nothing on its picture';
  if (rooms(turn.picture) !== rooms(picture)) yield 'has other labels in its turn';
  const filled = [answer, `(${answer})`].map((number) => turn.fact?.replace('?', number));
  if (fact && (turn.fact === fact || !filled.includes(fact))) yield `is asked as ${turn.fact}`;
  if (fact && labels.some(({ value }) => value === fact)) yield 'shows the fact that it asks for';
  if (calculation) {
    const left = calculation.operands.map((term) => `(${term})`).join(SIGNS[calculation.operator]);
    if (!holds(`${left}=${calculation.result}`.replace('?', answer)))
      yield 'has a false calculation';
  }
  const given = numbersInSum(turn.fact ?? '').filter((number) => !number.includes('?'));
  for (const number of missingFrom(turn.picture, given.join())) yield `hides ${number} as well`;

  const [hidden] = numbersInSum(answer);
  const known = [...numbersIn(turn.fact ?? ''), ...numbersOn(labelsOn(before))];
  if (isAmong([...known, ...numbersIn(before.says)], hidden)) return;
  const places = {
    question: numbersIn(turn.sentence),
    picture: numbersOn(labels),
    description: numbersIn(turn.picture.says),
  };
  for (const [place, numbers] of Object.entries(places))
    if (isAmong(numbers, hidden)) yield `gives ${answer} away in its ${place}`;
}

function* moveFaults(move, before) {
  const { fact, picture, turn } = move;
  yield* wordingFaults(move);
  if (fact) {
    const sides = fact.split('=');
    if (sides.length !== 2 || !holds(fact)) yield `${fact} is false`;
    for (const number of missingFrom(picture, fact)) yield `${number} is not on its picture`;
    if (!turn && isPlainNumber(sides[1])) yield `finds ${sides[1]} but has no question`;
  }
  if (!before) return;
  if (drawn(picture) === drawn(before)) yield 'does not change the picture';
  if (picture.kind !== before.kind || rooms(picture) !== rooms(before))
    yield 'has other labels than the move before, so the picture may shift';
  if (turn) yield* turnFaults(move, before);
}

/** An answer may happen to equal one of these: 0.8 × 25 is set out with the 20 of 25. */
function partsOfOperand(operand) {
  const size = operand.replace(/[-%]/g, '');
  const [whole] = /^\d*/.exec(size);
  const places = [...whole].map((digit, at) => digit.padEnd(whole.length - at, '0'));
  return [size, ...places, exactly(size).split('/')[1]];
}

function* methodFaults(step, { result, moves }) {
  for (const [at, move] of moves.entries())
    for (const fault of moveFaults(move, moves[at - 1]?.picture)) yield `move ${at + 1} ${fault}`;

  const [first, last] = [moves[0], moves.at(-1)];
  const answer = step.after.slice(step.resultStart, step.resultEnd);
  if (!agree(answer, result)) yield `ends at ${result}, not ${answer}`;
  if (last.fact && last.fact.split('=')[1] !== result) yield `its last fact is ${last.fact}`;
  if (missingFrom(last.picture, result).length > 0) yield 'its last picture lacks the result';
  if (first.turn || moves.length < 2) yield 'does not begin by setting the sum out';

  const [size, ...more] = numbersInSum(result);
  const labels = labelsOn(first.picture).filter(({ guide }) => !guide);
  const setOut = [first.sentence, first.picture.says, first.fact ?? ''].flatMap(numbersIn);
  // 22.5 ÷ 1.5 is set out as 225 ÷ 15, and that 15 is not its answer.
  const scaled = /=([\d.]+\/\d+)$/.exec(first.fact)?.[1] ?? '';
  // Nor is the 10 by which both numbers of 600 ÷ 60 are divided.
  const factor = scaled && String(first.sentence.values?.factor);
  const durations = step.time ? numbersIn({ values: { ...step.line.values, result: '' } }) : [];
  const sums = [step.before, asWorking(step.before, false)];
  const isInSum = [...sums, ...step.operands, ...durations, scaled, factor].some((text) =>
    text.includes(size)
  );
  const isGiven = () =>
    step.operation &&
    step.operands.flatMap(partsOfOperand).some((part) => holds(`${part}=${size}`));
  if (
    more.length === 0 &&
    !isInSum &&
    [...setOut, ...numbersOn(labels)].includes(size) &&
    !isGiven()
  )
    yield 'shows the answer in its first move';
}

function mostMoves({ operands, time }, { result }) {
  if (time?.parts) return Math.max(6, time.parts.length + 1);
  if (!operands.every((operand) => /^\d{1,4}$/.test(operand))) return Infinity;
  return operands.every((operand) => operand <= 100) && /^-?\d+$/.test(result) ? 6 : 16;
}

export function faultsInMoves(step, methods = methodsFor(step)) {
  const faults = methods.flatMap((method) =>
    [...methodFaults(step, method)].map((fault) => `${method.name}: ${fault}`)
  );
  const [best] = methods;
  if (best && best.moves.length > mostMoves(step, best))
    faults.push(`its first method has ${best.moves.length} moves`);
  if (new Set(methods.map(({ name }) => name)).size < methods.length)
    faults.push('two methods have one name');
  if (offersMethod(step) !== methods.length > 0) faults.push('offers a method that it lacks');
  return faults.map((fault) => `${step.operation} ${step.operands.join(' ')}: ${fault}`);
}
