import { readdirSync, readFileSync } from 'node:fs';

import { explain, isStory, QUESTIONS } from '@/services/questions';
import { createSumlightStore } from '@/store';

import { settle } from '../support/app';
import { exampleFor } from '../support/forms';
import { MemoryStorage } from '../support/memoryStorage';

test.each(QUESTIONS)('$mode is saved, and is there after a restart', async (definition) => {
  const { inCurrency: question } = exampleFor(definition);
  const answer = explain(question);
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
  expect(defined.sort()).toEqual(
    QUESTIONS.map(({ mode }) => mode)
      .filter((mode) => !isStory(mode))
      .sort()
  );
});
