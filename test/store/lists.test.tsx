import * as fc from 'fast-check';

import { mapSaved } from '@/services/forms';
import { explain, QUESTIONS } from '@/services/questions';
import { createSumlightStore } from '@/store';
import { createHistoryEntry } from '@/store/slices/history';

import { MemoryStorage } from '../support/memoryStorage';
import { questionsFor } from '../support/questions';

/** What takes the most room, for each kind of field in a row. A shift is saved as one. */
const LARGEST = {
  number: `${'9'.repeat(28)}.99`,
  measure: '12345.678 kg',
  duration: 1111,
  name: '🥝'.repeat(30),
  group: ['22:15', '17:45', 125],
};

function largestFor(definition) {
  const samples = fc.sample(questionsFor(definition), { seed: 1, numRuns: 10 });
  const question: any = samples.find((sample: any) => explain(sample).ok);
  for (const [name, { row }] of Object.entries<any>(definition.fields)) {
    if (!row) continue;
    const rows = samples.flatMap((sample) => sample[name]);
    const [largest] = rows
      .map((saved) => mapSaved(row, saved, ({ kind }) => LARGEST[kind]))
      .sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length);
    question[name] = Array(50).fill(largest);
  }
  return question;
}

const WITH_LISTS = QUESTIONS.filter(({ fields }) =>
  Object.values(fields).some(({ kind }) => kind === 'list')
);

async function afterAdding(question, count) {
  const answer: any = explain(question);
  const entry = createHistoryEntry(Date.now(), question, answer);
  const history = Array.from({ length: count - 1 }, (_, at) => ({ ...entry, id: entry.id - at }));
  const storage = new MemoryStorage();
  const store = createSumlightStore(storage);
  store.setState({ history });
  store.getState().addHistoryEntry(question, answer);
  await new Promise((done) => setTimeout(done));

  const restarted = createSumlightStore(storage);
  await restarted.getState().load();
  return {
    bytes: Buffer.byteLength(storage.items.get('history')),
    history: restarted.getState().checkedHistory(),
  };
}

test.each(WITH_LISTS)(
  '500 of the largest lists of $mode fit in 1 MB, and reopen',
  async (definition) => {
    const question = largestFor(definition);
    const { bytes, history } = await afterAdding(question, 500);
    expect(bytes).toBeLessThan(1_000_000);
    expect(history).toHaveLength(500);
    expect(history[0].tokens).toEqual(question);
    expect(explain(history[499].tokens).result).toBe(explain(question).result);
  }
);

test.each(WITH_LISTS)('while there is room, a list of $mode is kept whole', async (definition) => {
  const question = largestFor(definition);
  expect((await afterAdding(question, 100)).history[99].tokens).toEqual(question);
});
