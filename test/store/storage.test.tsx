import { explain } from '@/services/questions';
import { createSumlightStore } from '@/store';
import { createHistoryEntry } from '@/store/slices/history';

import fixture from '../fixtures/saved-1.0.json';
import laterFixture from '../fixtures/saved-1.1.json';
import { MemoryStorage } from '../support/memoryStorage';

const pause = (time = 0) => new Promise((done) => setTimeout(done, time));
const asked = (text) => [{ mode: 'sum', text }, explain({ mode: 'sum', text })];
const entries = (count, textOf = (at) => `${at}+1`) =>
  Array.from({ length: count }, (_, at) => createHistoryEntry(count - at, ...asked(textOf(at))));

async function start(saved, switches) {
  const storage = Object.assign(
    saved instanceof MemoryStorage ? saved : new MemoryStorage(saved),
    switches
  );
  const { getState } = createSumlightStore(storage);
  await getState().load();
  getState().checkedHistory();
  return { storage, state: getState };
}

describe('before history has been checked', () => {
  const history = entries(3);
  const all = ['1', '2', '3'];
  const [question, answer] = asked('1|2+1|4');

  test.each([
    ['a new entry', (state) => state.addHistoryEntry(question, answer), ['3|4', ...all]],
    ['deleting one', (state) => state.deleteHistoryEntry(2), ['1', '3']],
    [
      'restoring one',
      (state) => state.restoreHistoryEntry({ ...history[0], id: 0 }),
      [...all, '1'],
    ],
    ['choosing a form', (state) => state.chooseAnswerForm(question, answer, 'decimal'), all],
    ['a reset', (state) => state.resetSettings(), all],
    ['Clear all', (state) => state.deleteAllHistory(), []],
    [
      'Clear all in another tab',
      (state, storage) => storage.setItem('history', '[]').then(() => state.load('history')),
      [],
    ],
  ])('%s changes no more and no less than it would later', async (_, change, results) => {
    const storage = new MemoryStorage({ history });
    const { getState } = createSumlightStore(storage);
    await getState().load();
    expect(getState().history).toEqual([]);
    await change(getState(), storage);
    await pause();
    for (const kept of [storage.saved('history'), getState().checkedHistory()])
      expect(kept.map(({ result }) => result)).toEqual(results);
  });
});

test.each([
  ['1.0', fixture],
  ['1.1', laterFixture],
])('data saved by version %s loads whole, and every entry reopens', async (_, saved) => {
  const { state } = await start(saved);
  // Lists are read only when one is shown.
  const { settings, lists: _lists, ...others } = saved;
  expect(state().settings).toMatchObject({ appearance: 'device', ...settings });
  for (const [key, value] of Object.entries(others)) expect(state()[key]).toEqual(value);
  for (const { tokens, result } of state().history) expect(explain(tokens).result).toBe(result);
});

test.each([
  ['missing', undefined],
  ['broken JSON', '[{"id":'],
  ['the wrong shape', '{"a":1}'],
  ['null', 'null'],
  ['a number', '7'],
])('a key that is %s gets its defaults silently, and costs no other key', async (_, json) => {
  const bad = json && { settings: json, taxPresets: json, history: json };
  const { state, storage } = await start({ ...bad, keyLabels: fixture.keyLabels });
  expect(state()).toMatchObject({
    history: [],
    notice: null,
    keyLabels: fixture.keyLabels,
    settings: { onboarded: false },
  });
  expect(state().taxPresets.map((preset) => preset.ratePercent)).toEqual(['10', '15', '20']);
  expect(storage.writes).toEqual([]);
});

test('one bad field or entry costs only itself', async () => {
  const history = entries(500);
  history[250] = { ...history[250], tokens: { mode: 'sum' } };
  const taxPresets = [
    ...fixture.taxPresets,
    { id: 9, name: '', ratePercent: 'lots', sortOrder: 1 },
  ];
  const { state } = await start({
    history,
    taxPresets,
    settings: { ...fixture.settings, shadeStrength: 900 },
  });
  expect(state().history).toHaveLength(499);
  expect(state().taxPresets).toEqual(fixture.taxPresets);
  expect(state().settings).toMatchObject({ ...fixture.settings, shadeStrength: 60 });
});

test('a key whose read was rejected is not written over until it is cleared or reset', async () => {
  const { state, storage } = await start(fixture, { rejectReadsOf: ['history', 'settings'] });
  expect(state()).toMatchObject({ notice: null, settings: { onboarded: true } });
  state().addHistoryEntry(...asked('1+1'));
  state().updateSettings({ greeting: 'Hi' });
  await pause();
  expect(state()).toMatchObject({ notice: 'notice.notKept', history: [{ result: '2' }] });
  expect(storage.writes).toEqual([]);

  state().resetSettings();
  await pause();
  expect([storage.saved('settings').greeting, storage.saved('history')]).toEqual([
    '',
    fixture.history,
  ]);
  state().deleteAllHistory();
  await pause();
  expect(storage.saved('history')).toEqual([]);
});

test('an empty key after a rejected read is not taken for a fresh install', async () => {
  const getItem = jest.fn().mockRejectedValueOnce(new Error('Read failed')).mockResolvedValue(null);
  const { state, storage } = await start(fixture, { getItem });
  state().addHistoryEntry(...asked('1+1'));
  await pause();
  expect(storage.saved('history')).toEqual(fixture.history);
});

test('after a rejected write the change still applies, and the next write saves it too', async () => {
  const { state, storage } = await start({}, { rejectWrites: true });
  state().addHistoryEntry(...asked('1+1'));
  await pause();
  expect(state().notice).toBe('notice.notKept');
  storage.rejectWrites = false;
  state().addHistoryEntry(...asked('2+2'));
  await pause();
  expect(storage.saved('history')).toMatchObject([{ result: '4' }, { result: '2' }]);
});

test('50 quick changes end with the last one saved, even if earlier writes are slower', async () => {
  let delay = 30;
  const { state, storage } = await start({}, { delay: () => (delay /= 3) });
  for (let shadeStrength = 1; shadeStrength <= 50; shadeStrength++)
    state().updateSettings({ shadeStrength });
  await pause(20);
  await pause(20);
  expect(storage.saved('settings').shadeStrength).toBe(50);
});

test('history keeps the newest 500', async () => {
  const { state, storage } = await start({ history: entries(500) });
  state().addHistoryEntry(...asked('7*7'));
  await pause();
  const saved = storage.saved('history');
  expect([saved.length, saved[0].result, saved[499].id]).toEqual([500, '49', 2]);
});

test('500 of the longest sums stay under 1 MB, and all reopen', async () => {
  const longest = (at) => `${1000 + at}${`/7+${'9'.repeat(30)}`.repeat(12)}`;
  const { state, storage } = await start({ history: entries(500, longest) });
  expect(longest(0)).toHaveLength(400);
  expect(storage.items.get('history').length).toBeLessThan(1_000_000);
  expect(
    state().history.filter(({ tokens, result }) => explain(tokens).result === result)
  ).toHaveLength(500);
});

test('no entry passes 1,900 bytes, and one that would is saved without its steps', () => {
  const saved = entries(199, (at) => `1${'+1'.repeat(at + 1)}`);
  expect(
    Math.max(...saved.map((entry) => Buffer.byteLength(JSON.stringify(entry))))
  ).toBeLessThanOrEqual(1900);
  expect([saved[1].steps.length, saved[198].steps.length]).toEqual([2, 0]);
});

describe('what a newer release saved', () => {
  const [known] = entries(1);
  const newer = (id, more) => ({ ...known, id, kind: 'later', tokens: { mode: 'later' }, ...more });

  test('history entries stay in their places, unshown, until Clear all', async () => {
    const history = [newer(9e12), { ...known, id: 3, starred: true }, newer(2), known];
    const { state, storage } = await start({ history });
    expect(state().history.map(({ id }) => id)).toEqual([3, 1]);
    const [starred] = state().history;
    state().deleteHistoryEntry(3);
    state().addHistoryEntry(...asked('7*7'));
    state().restoreHistoryEntry(starred);
    state().resetSettings();
    await pause();
    expect(storage.saved('history')).toEqual([
      expect.objectContaining({ result: '49' }),
      ...history,
    ]);

    state().deleteAllHistory();
    state().addHistoryEntry(...asked('1+1'));
    await pause();
    expect(storage.saved('history')).toMatchObject([{ result: '2' }]);
  });

  test('a question with a new field is shown only if it still has its answer', async () => {
    const history = [
      { ...known, id: 2, tokens: { ...known.tokens, doubled: true }, result: '2' },
      { ...known, tokens: { ...known.tokens, note: 'Homework' } },
    ];
    const { state, storage } = await start({ history });
    expect(state().history.map(({ id }) => id)).toEqual([1]);
    state().addHistoryEntry(...asked('7*7'));
    await pause();
    expect(storage.saved('history').slice(1)).toEqual(history);
  });

  test.each([
    ['500 entries', 500, '', 500],
    ['1 MB', 20, 'ā'.repeat(24_600), 119],
  ])('it counts towards %s, and the oldest go first', async (_, count, note, kept) => {
    const history = Array.from({ length: count }, (_, at) => newer(count - at, { note }));
    const { state, storage } = await start({ history });
    for (let sums = 0; sums < 100; sums++) state().addHistoryEntry(...asked('7*7'));
    await pause();
    expect(Buffer.byteLength(storage.items.get('history'))).toBeLessThan(1_000_000);
    expect(storage.saved('history').slice(100)).toEqual(history.slice(0, kept - 100));
    expect((await start(storage)).state().history).toHaveLength(100);
  });

  test('a setting stays until the user changes it, or resets all', async () => {
    const later = { laterSetting: [1], language: 'fr', font: 'later' };
    const { state, storage } = await start({ settings: { ...fixture.settings, ...later } });
    expect(state().settings).toMatchObject({ language: 'en', font: 'lexend' });
    state().updateSettings({ greeting: 'Hi' });
    await pause();
    expect(storage.saved('settings')).toMatchObject({ ...later, greeting: 'Hi' });
    state().updateSettings({ font: 'lexend' });
    await pause();
    expect(storage.saved('settings')).toMatchObject({ ...later, font: 'lexend' });
    state().resetSettings();
    await pause();
    expect(storage.saved('settings')).toEqual(state().settings);
  });

  test('rates and key words stay, and keep their new fields when edited', async () => {
    const rate = { id: 1, name: '', ratePercent: '10', sortOrder: 0, country: 'NZ' };
    const word = { key: 'add', label: 'and', language: 'en', spoken: 'add on' };
    const taxPresets = [rate, { id: 2, bands: ['5', '9'] }];
    const keyLabels = [word, { key: 'add', label: 'et', language: 'fr' }];
    const { state, storage } = await start({ taxPresets, keyLabels });
    state().savePreset('taxPresets', { id: 1, name: '', rate: '12' });
    state().setKeyLabel('add', 'plus');
    await pause();
    expect(storage.saved('taxPresets')).toEqual([{ ...rate, ratePercent: '12' }, taxPresets[1]]);
    expect(storage.saved('keyLabels')).toEqual([{ ...word, label: 'plus' }, keyLabels[1]]);
  });
});

test('an emptied preset list stays empty', async () => {
  const { state, storage } = await start({});
  for (const { id } of state().taxPresets) state().deletePreset('taxPresets', id);
  await pause();
  expect((await start(storage)).state().taxPresets).toEqual([]);
});

test('the separator follows the language until the user picks one', async () => {
  const { state } = await start({});
  state().updateSettings({ language: 'de' });
  expect(state().settings.decimalSeparator).toBe('comma');
  state().updateSettings({ decimalSeparator: 'comma' });
  state().updateSettings({ language: 'en' });
  expect(state().settings.decimalSeparator).toBe('comma');
});
