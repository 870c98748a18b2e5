/** Checks the engine against published questions, and the speller against published words. */
import { existsSync } from 'node:fs';

import { methodsFor } from '@/services/methods';
import { parseRational } from '@/services/numbers';
import { explain } from '@/services/questions';
import { spellNumber } from '@/services/words';

import { readFolder } from './lines';
import { faultsIn } from '../../test/support/methodCheck';

const LEAST_METHOD_SHARE = 0.95;
const steps = { all: 0, withMethod: 0 };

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
  if (isSum) {
    steps.all += outcome.steps.length;
    steps.withMethod += outcome.steps.filter((step) => methodsFor(step).length > 0).length;
  }
  return outcome.steps.flatMap(faultsIn)[0] ?? null;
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
  if (steps.all > 0) {
    const share = steps.withMethod / steps.all;
    console.log(
      `Steps with a method: ${steps.withMethod} of ${steps.all} (${(share * 100).toFixed(1)}%)`
    );
    if (share < LEAST_METHOD_SHARE) failed++;
  }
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
