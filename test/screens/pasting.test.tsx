import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { open, shown, tap, tapId, tapKeys } from '../support/app';

jest.mock('expo-clipboard', () => {
  let held = '';
  return {
    getStringAsync: async () => held,
    setStringAsync: async (text) => Boolean((held = text)),
  };
});

async function paste(text) {
  await Clipboard.setStringAsync(text);
  await tap('Paste');
}

test('a copied fraction is pasted as that fraction', async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('1|4+1|4=');
  await tap('Copy the answer');
  await tapKeys('6/');
  await tap('Paste');
  await tapKeys('=');
  expect(shown('answer-line')).toContain('=12');
});

test('pasted times open their Time question, filled in', async () => {
  const { storage } = await open({ clock: 'h24' });
  for (const [text, offer] of [
    ['9:45 - 8:30', /^Use eight.* to nine/],
    ['1:30 + 2:45', /^Use one hour/],
  ]) {
    await tapId('tab-calculator');
    await paste(text);
    expect(screen.getByTestId('result-line')).toHaveTextContent(/looks like a time/);
    await tap(offer);
    await tap('Work it out');
  }
  const history = JSON.parse(await storage.getItem('history'));
  expect(history.map(({ result }) => result)).toEqual(['255', '75']);
});

test.each([
  ['9:00 - 5:00', /^Use nine/, '480'],
  ['1:15 - 11:30', /^Use eleven/, '105'],
  ['3:45 am + 1 h', /^Use one hour after/, '04:45'],
])('%s keeps its halves of the day on a 12-hour clock', async (text, offer, result) => {
  const { storage } = await open({ clock: 'h12' });
  await paste(text);
  await tap(offer);
  await tap('Work it out');
  expect(storage.saved('history')).toMatchObject([{ result }]);
});
