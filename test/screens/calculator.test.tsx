import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo, Platform } from 'react-native';

import { open, resize, SEEN_ONLY, shown, tap, tapId, tapKeys } from '../support/app';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));

const changes = () =>
  screen
    .getAllByTestId('step-card')
    .map((card) =>
      ['working', 'became']
        .map((mark) => shown(within(card).getByTestId(`mark-${mark}`)))
        .join(' → ')
    );

test('check 2: 2 + 3 × 4 is 14 in two steps, saved once', async () => {
  const { storage } = await open();
  await tapKeys('2+3*4=');
  expect(changes()).toEqual(['3×4 → 12', '2+12 → 14']);
  expect(screen.getByText('Multiply before adding')).toBeVisible();
  await tap('Next');
  await tap('Done');
  expect(shown('result-line')).toMatch(/^=14fourteen/);
  await tapKeys('=');
  expect(screen.getByText('Workings')).toBeVisible();
  expect(storage.saved('history')).toMatchObject([
    {
      kind: 'arithmetic',
      inputText: '2+3*4',
      tokens: { mode: 'sum', text: '2+3*4' },
      result: '14',
      steps: [{ after: '2+12' }, { after: '14' }],
    },
  ]);
});

test('check 3: 3 + ? = 5 is solved by subtracting, on a balance', async () => {
  await open();
  await tapKeys('3+?=');
  expect(screen.getByTestId('result-line')).toHaveTextContent('Now type the other side.');
  await tapKeys('5=');
  expect(shown('answer-card')).toContain('?=2');
  expect(screen.getByText('Subtract 3 from both sides')).toBeVisible();
  expect(screen.getByTestId('picture-balance')).toBeVisible();
  expect(shown('check-line')).toBe('Check:3+2=5');
});

test('check 4: 7 ÷ 0 gives the message, keeps the sum and saves nothing', async () => {
  const { storage } = await open();
  await tapKeys('7/0=');
  expect(screen.getByTestId('result-line')).toHaveTextContent("You can't share into 0 groups");
  expect([shown('sum-line'), shown('mark-working'), storage.saved('history')]).toEqual([
    '7÷0',
    '0',
    null,
  ]);
});

test('the same message is announced each time', async () => {
  await open();
  const told = AccessibilityInfo.announceForAccessibilityWithOptions;
  const heard = () =>
    Platform.OS === 'ios'
      ? told.mock.calls.length
      : within(screen.getByTestId('announcer')).getByText(/Type a sum/).props.children;
  await tapKeys('=');
  const first = heard();
  await tapKeys('=');
  expect(heard()).not.toEqual(first);
});

test('a mend changes nothing until it is pressed', async () => {
  await open();
  await tapKeys('2(3)=');
  expect(shown('sum-line')).toBe('2(3)');
  await tap(/^Use two, times/);
  expect(shown('sum-line')).toBe('2×(3)');
});

test('the sum survives a tab change and rotation', async () => {
  await open();
  await tapKeys('312--4');
  await tapId('tab-time');
  await tapId('tab-calculator');
  resize(844, 390);
  expect(shown('sum-line')).toBe('312−(−4)');
  expect(shown(screen.getByTestId('sum-words', SEEN_ONLY))).toBe(
    'threehundredandtwelveminusnegativefour'
  );
});

test('a key press redraws the display, not the keys', async () => {
  await open();
  const keyProps = () => ['key-7', 'key-add', 'key-undo'].map((id) => screen.getByTestId(id).props);
  const before = keyProps();
  await tapKeys('7+7');
  keyProps().forEach((props, at) => expect(props).toBe(before[at]));
});

test('a sum is pasted, and its answer copied without gaps', async () => {
  await open({ afterEquals: 'stay' });
  Clipboard.getStringAsync.mockResolvedValue('1,234.50 x 2');
  await tap('Paste');
  await tapKeys('=');
  await tap('Copy the answer');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('2469');
});

test('a wide screen shows the steps beside the keys', async () => {
  await open();
  resize(1024, 768);
  await tapKeys('2+3*4=');
  expect(changes()).toHaveLength(2);
  expect(screen.getByTestId('key-5')).toBeVisible();
});

test('only the first cards of a long sum are drawn', async () => {
  await open();
  await tapKeys(`${'1+'.repeat(60)}1=`);
  expect(changes().length).toBeLessThan(10);
});

test('with several steps, methods wait until they are opened', async () => {
  await open();
  await tapKeys('1|2*100-10%=');
  expect(screen.queryByTestId('method')).toBeNull();
  expect(screen.getByTestId('picture-pies')).toBeVisible();
  expect(screen.getByTestId('picture-square')).toBeVisible();
  await tap('Show me how');
  expect(screen.getAllByTestId('method')).toHaveLength(1);
});

test('a sentence with a stacked fraction keeps all its words', async () => {
  await open();
  await tapKeys('3/1|2=');
  expect(shown('move-sentence')).toBe('Howmanytimesdoes12fitinto3?');
});

test('tapping an answer shows what it means, with German order', async () => {
  await open({ language: 'de' });
  await tapKeys('60+7=');
  await tap(/Ansehen, was die Zahl bedeutet/);
  expect(shown('place-chart')).toBe('6Zehner60sechzig7Einer7sieben');
  expect(shown('picture-crossover')).toBe('67siebenundsechzig');
  expect(screen.getByTestId('picture-blocks')).toBeVisible();
  expect(shown('picture-between')).toBe('676070');
});
