import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { COLOUR_SCHEMES, tinted } from '@/theme/palette';

import { fill, launch, open, restart, SEEN_ONLY, shown, tap, tapId, tapKeys } from '../support/app';

test('check 1: a fresh install shows the welcome, then the magnitude keys and no history', async () => {
  const app = await launch();
  expect(screen.getByText('Welcome to Sumlight')).toBeVisible();
  await tapId('welcome-skip');
  expect(
    screen
      .getAllByTestId(/^key-\d/)
      .map(shown)
      .join('')
  ).toBe('0123456789');
  await tapId('tab-history');
  expect(screen.getByText('Your sums will appear here.')).toBeVisible();
  await restart(app);
  expect(screen.queryByTestId('welcome-skip')).toBeNull();
});

test('the welcome applies the language at once, and makes the greeting', async () => {
  await launch();
  await fill({ 'Your name (if you like)': ' Sam ' });
  await tap('Deutsch');
  await tap(/Klassisch/);
  await tap('Los geht’s');
  expect(screen.getByText('Hallo, Sam')).toBeVisible();
  expect(
    screen
      .getAllByTestId(/^key-\d/)
      .map(shown)
      .join('')
  ).toBe('7894561230');
});

test('check 5: + shows and speaks its chosen word', async () => {
  const { speechEngine } = await open();
  await tapId('tab-settings');
  await tap('and');
  await tap('Read aloud', 'switch');
  await tap('Speed: less');
  await tapId('tab-calculator');
  await tapKeys('+');
  expect(shown('key-add')).toBe('and');
  expect(speechEngine.calls).toEqual([{ text: 'and', language: 'en', rate: 0.75 }]);
});

test('check 6: the dyslexia font and blue shading reach every screen at once', async () => {
  await open();
  await tapId('tab-settings');
  await tap('Dyslexia');
  await tap('Blue');
  function expectLook() {
    const styles = (types) =>
      screen.root
        .findAll(({ type }) => types.includes(type))
        .map(({ props }) => StyleSheet.flatten(props.style) ?? {});
    const fonts = styles(['Text', 'TextInput']).flatMap(({ fontFamily, color }) =>
      color ? [fontFamily] : []
    );
    expect(new Set(fonts)).toEqual(new Set(['OpenDyslexic', 'OpenDyslexic-Bold']));
    expect(styles(['View'])).toContainEqual(
      expect.objectContaining({
        backgroundColor: tinted(COLOUR_SCHEMES.light, 'blue', 60).palette.card,
      })
    );
  }
  for (const tab of ['time', 'percent', 'history', 'calculator']) await tapId(`tab-${tab}`);
  await tapKeys('52-27=');
  expectLook();
});

test('check 10: German reaches keys, messages and numbers, and survives a restart', async () => {
  const app = await open({ greeting: 'Kia ora, Sam', afterEquals: 'stay' });
  await tapId('tab-settings');
  await tap('Deutsch');
  await restart(app);
  expect(shown('key-multiply')).toBe('mal');
  expect(screen.getByText('Hallo, Sam')).toBeVisible();
  await tapKeys('3.14*2=');
  expect(shown('result-line')).toContain('=6,28');
  await tapKeys('/0=');
  expect(screen.getByTestId('result-line')).toHaveTextContent(
    'Du kannst nicht auf 0 Gruppen verteilen'
  );
});

test('with no Māori voice it speaks English words and says so once', async () => {
  const app = await open({ language: 'mi', readAloud: true });
  await tapKeys('7');
  expect(app.speechEngine.calls).toEqual([{ text: 'seven', language: 'en', rate: 1 }]);
  await tap('Katia tēnei karere');
  await restart(app);
  await tapKeys('7');
  expect(screen.queryByRole('button', { name: 'Katia tēnei karere' })).toBeNull();
});

test('what a user types stays text, keeps to its limit, and belongs to its language', async () => {
  await open();
  await tapId('tab-settings');
  await fill({ Greeting: '<b>{{x}}</b>' });
  await tap('Own…');
  await fill({ 'Your own word': 'much too long a word' });
  expect(screen.getByText('There is room for 12 characters here.')).toBeVisible();
  await fill({ 'Your own word': '$t(a)' });
  await tap('Save');
  await tap('Deutsch');
  expect(screen.queryByText('$t(a)')).toBeNull();
  await tap('English');
  await tapId('tab-calculator');
  await tapKeys('1+');
  expect(screen.getByText('<b>{{x}}</b>')).toBeVisible();
  expect([shown('key-add'), shown(screen.getByTestId('sum-words', SEEN_ONLY))]).toEqual([
    '$t(a)',
    'one$t(a)',
  ]);
});

test('tax presets are added, changed and deleted', async () => {
  const { storage } = await open();
  await tapId('tab-settings');
  await tap('Add a tax rate');
  await fill({ 'Tax rate': '120', 'Name (if you like)': 'GST' });
  await tap('Save');
  expect(screen.getByText('Use a tax rate from 0 to 100.')).toBeVisible();
  await fill({ 'Tax rate': '12,5 %' });
  await tap('Save');
  await tap('Edit 10%');
  await fill({ 'Tax rate': '7' });
  await tap('Save');
  expect(storage.saved('taxPresets').map((preset) => preset.ratePercent)).toEqual([
    '7',
    '15',
    '20',
    '12.5',
  ]);
  for (const name of ['7%', '15%', '20%', 'GST 12.5%']) await tap(`Delete ${name}`);
  await tapId('tab-percent');
  await tap('Tax');
  expect(screen.getByText('Add a rate in Settings')).toBeVisible();
});

test('the simple keypad, school signs and plain keys', async () => {
  await open({ simpleKeypad: true, signs: 'dot', wordsOnKeys: false, numbersInWords: false });
  expect(screen.queryAllByTestId(/key-(open|close|root|power|fraction|percent)/)).toEqual([]);
  await tapKeys('6*2/3');
  expect([
    shown('sum-line'),
    shown('key-add'),
    screen.queryByTestId('sum-words', SEEN_ONLY),
  ]).toEqual(['6·2:3', '', null]);
});

test('reset asks first, and keeps history', async () => {
  const { storage } = await open({ greeting: 'Hi', afterEquals: 'stay' });
  await tapKeys('1+1=');
  await tapId('tab-settings');
  await tap('Reset all settings');
  expect(storage.saved('settings').greeting).toBe('Hi');
  await tap('Yes, reset');
  expect(storage.saved('settings')).toMatchObject({ greeting: '', onboarded: true });
  expect(storage.saved('history')).toHaveLength(1);
});

test('a failed save shows a notice, and the change still applies', async () => {
  const { storage } = await open();
  storage.rejectWrites = true;
  await tapId('tab-settings');
  await tap('Large');
  expect(screen.getAllByText(/may not be kept/)[0]).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
});

test('what supporters change most comes first, and needs no unfolding', async () => {
  await open();
  await tapId('tab-settings');
  const names = (role) =>
    screen.getAllByRole(role, SEEN_ONLY).map(({ props }) => props.accessibilityLabel);
  expect(names('radio').slice(0, 6)).toEqual([
    'English',
    'Te reo Māori',
    'Deutsch',
    'Open the workings',
    'Stay on the calculator',
    'Let me try',
  ]);
  expect(names('radio')).toEqual(expect.arrayContaining(['Two wide rows', '24-hour']));
  expect(names('switch')).toEqual([
    'Numbers in words',
    'Read aloud',
    'Simple keypad',
    'Words on keys',
  ]);
});
