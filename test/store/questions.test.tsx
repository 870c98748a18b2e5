import { readdirSync, readFileSync } from 'node:fs';

import { QUESTIONS, submitForm } from '@/services/questions';
import { createSumlightStore } from '@/store';

import { settle } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';
import { translatorFor } from '../support/sums';

const INPUTS = {
  number: '4',
  time: { text: '9:45' },
  choice: 1,
  date: 'today',
  onOrBack: { text: '4', direction: 'back' },
  measure: { text: '4 lb', unit: null, rest: '' },
  unit: 'kg',
  switch: { on: true },
  duration: [{ hours: '1', minutes: '5' }],
};

test.each(QUESTIONS)('$mode is saved, and is there after a restart', async ({ mode, fields }) => {
  const inputs = Object.entries(fields).map(([name, { kind, schema }]) => [
    name,
    kind === 'choice' && schema.type === 'enum' ? schema.options[0] : INPUTS[kind],
  ]);
  const { question, answer } = submitForm(
    mode,
    Object.fromEntries(inputs),
    translatorFor('en', { getCurrency: () => fields.currency && 'NZD' }),
    {
      places: null,
    }
  );
  expect(Object.keys(question)).toEqual(['mode', ...Object.keys(fields)]);

  const storage = new MemoryStorage({ settings: { onboarded: true } });
  createSumlightStore(storage).getState().addHistoryEntry(question, answer);
  await settle();

  const restarted = createSumlightStore(storage);
  await restarted.getState().load();
  restarted.getState().checkedHistory();
  expect(restarted.getState().history).toMatchObject([{ tokens: question, result: answer.result }]);
});

test('every question that is defined is in the registry', () => {
  const defined = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.ts'))
    .flatMap(
      (path) =>
        readFileSync(`src/${path}`, 'utf8').match(/(?<=defineQuestion\(\{\s+mode: ')\w+/g) ?? []
    );
  expect(defined.sort()).toEqual(QUESTIONS.map(({ mode }) => mode).sort());
});
