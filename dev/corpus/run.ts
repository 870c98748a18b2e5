/** Checks the engine against published questions, and the speller against published words. */
import { existsSync } from 'node:fs';

import { methodsFor } from '@/services/methods';
import { parseRational } from '@/services/numbers';
import { explain } from '@/services/questions';
import { spellNumber } from '@/services/words';

import { readFolder } from './lines';
import { faultsInMoves } from '../../test/support/moveCheck';

const LEAST_METHOD_SHARE = 0.99;
/** The number of moves in each step's first method; 0 where it has none. */
const moveCounts: number[] = [];

/** Many published sums share a step, and checking its moves is the slow part. */
const checked = new Map<string, { moves: number; faults: string[] }>();

function checkStep(step) {
  const { operation, operands, after, resultStart, resultEnd } = step;
  const key = JSON.stringify(
    operation ? [operation, operands, after.slice(resultStart, resultEnd)] : step
  );
  if (!checked.has(key)) {
    const methods = methodsFor(step);
    checked.set(key, {
      moves: methods[0]?.moves.length ?? 0,
      faults: faultsInMoves(step, methods),
    });
  }
  moveCounts.push(checked.get(key).moves);
  return checked.get(key).faults;
}

/** Whether enough steps have a method. */
function reportMoves() {
  const counts = moveCounts.filter((count) => count > 0).sort((a, b) => a - b);
  const share = counts.length / moveCounts.length;
  console.log(
    `Steps with a method: ${counts.length} of ${moveCounts.length} (${(share * 100).toFixed(1)}%)`
  );
  console.log(
    `Moves in a first method: median ${counts[counts.length >> 1]}, largest ${counts.at(-1)}`
  );
  return share >= LEAST_METHOD_SHARE;
}

function asExact(result: string, isSum: boolean) {
  if (result.includes(':')) return result;
  const { numerator, denominator } = parseRational(isSum ? result : result.replace('%', ''));
  return `${numerator}/${denominator}`;
}

function checkQuestion({ question, exact, needsMend, mayRefuse, daysLater }) {
  let outcome = explain(question);
  if (needsMend && outcome.ok) return 'was solved without its mend';
  while (needsMend && !outcome.ok && outcome.mends.length > 0) outcome = explain(outcome.mends[0]);
  if (!outcome.ok) {
    const allowed = exact === null ? 'sum.zeroDivisor' : mayRefuse && 'sum.tooTricky';
    return outcome.refusal.key === allowed ? null : `was refused: ${outcome.refusal.key}`;
  }
  const isSum = question.mode === 'sum';
  if (asExact(outcome.result, isSum) !== exact) return `gave ${outcome.result}, not ${exact}`;
  if (daysLater !== undefined && outcome.daysLater !== daysLater) return 'ends on the wrong day';
  return outcome.steps.flatMap(checkStep)[0] ?? null;
}

function checkWords({ lang, number, words }) {
  const spelt = spellNumber(number.replace(/[ /]/g, '|'), lang);
  return spelt === words ? null : `is "${spelt}", not "${words}"`;
}

const isComparable = (line) =>
  line.question || !(line.number.includes(':') || line.source.includes('[variant'));

function checkFolder(folder: string) {
  let passed = 0;
  let failed = 0;
  for (const file of readFolder(folder)) {
    const lines = file.lines.filter(isComparable);
    const faults = lines.flatMap((line) => {
      const fault = line.question ? checkQuestion(line) : checkWords(line);
      return fault ? [`  ${JSON.stringify(line.question ?? line.number)} ${fault}`] : [];
    });
    console.log(`${file.name}: ${lines.length - faults.length} of ${lines.length} right`);
    faults.slice(0, 20).forEach((fault) => console.log(fault));
    passed += lines.length - faults.length;
    failed += faults.length;
  }
  if (moveCounts.length > 0 && !reportMoves()) failed++;
  console.log(`${passed} passed, ${failed} failed`);
  return failed;
}

const folder = process.argv[2];
if (folder && existsSync(folder)) {
  process.exitCode = checkFolder(folder) > 0 ? 1 : 0;
} else {
  console.error('Name a folder of .jsonl files: npm run corpus -- DIR');
  process.exitCode = 2;
}
