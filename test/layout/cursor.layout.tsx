/** Taps on the sum where Yoga and the bundled fonts put its characters. */
import { screen } from '@testing-library/react-native';

import { allIn, textIn } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { faultsIn } from './faults';
import { touchSumAt } from './user';
import { open, SEEN_ONLY, tapId, tapKeys } from '../support/app';

const sumLine = () => allIn(layOutWindows()[0]).find(({ props }) => props.testID === 'sum-line');
const isCursor = ({ props }) => props.testID === 'cursor';
const boxOf = (character) => allIn(sumLine()).find((box) => box.text && textIn(box) === character);

/** What is drawn, with a ! for the cursor. */
const drawn = () =>
  allIn(sumLine())
    .map((box) => (isCursor(box) ? '!' : box.text ? textIn(box).trim() : ''))
    .join('');

async function openWith(text, font = 'lexend') {
  await open({ font }, { draft: { text, cursor: 0 } });
  await settleLayout();
}

async function tapAcross(character, share) {
  const { x, y, width, height } = boxOf(character);
  await touchSumAt(x + width * share, y + height / 2);
}

test.each(['lexend', 'dyslexic'])(
  'in %s, the cursor goes to the side of a character that is tapped',
  async (font) => {
    await openWith('1234.5+6|78*9^0', font);
    for (const character of '124.5+67890') {
      await tapAcross(character, 0.4);
      expect(drawn()).toContain(`!${character}`);
      await tapAcross(character, 0.6);
      expect(drawn()).toContain(`${character}!`);
    }
  }
);

test('the space before and after each wrapped line belongs to that line', async () => {
  await openWith('111111111112-333333333333+4|5');
  expect(boxOf('−').y).toBeGreaterThan(boxOf('2').y + 10);
  await tapAcross('2', 4);
  expect(drawn()).toContain('2!−');
  await tapAcross('−', -0.2);
  expect(drawn()).toContain('2!−');
  expect(allIn(sumLine()).find(isCursor).y).toBeGreaterThanOrEqual(boxOf('−').y);
  await tapAcross('4', 4);
  expect(drawn()).toMatch(/45!$/);
  expect(screen.queryByTestId('cursor-buttons')).toBeNull();
});

test('the cursor still goes to a tapped character after typing ahead of it', async () => {
  await openWith('12+34*56');
  await tapAcross('2', 0.4);
  await tapKeys('7-89');
  await tapAcross('6', 0.4);
  expect(drawn()).toBe('17−892+34×5!6');
  await tapAcross('9', 0.6);
  await tapId('key-delete');
  await tapAcross('3', 0.6);
  expect(drawn()).toBe('17−82+3!4×56');
});

test('a sum that is deleted again gets back each layout that it outgrew', async () => {
  await open({}, { draft: { text: '1+', cursor: 2 } });
  const look = () => [boxOf('1').height, Boolean(screen.queryByTestId('sum-words', SEEN_ONLY))];
  const looks = [];
  for (let terms = 0; terms < 5; terms++) {
    looks.push(look());
    for (const key of '7777+') await tapKeys(key);
  }
  expect([looks[0][1], look()[1]]).toEqual([true, false]);
  for (const before of looks.reverse()) {
    for (let keys = 0; keys < 5; keys++) await tapId('key-delete');
    expect(look()).toEqual(before);
  }
});

test('numbers that are longer than a line stay inside it', async () => {
  await open({ font: 'dyslexic' }, { draft: { text: `1+((${'8'.repeat(29)}|7))`, cursor: 9 } });
  await settleLayout();
  expect(faultsIn(layOutWindows()[0])).toEqual([]);
});

test.each(['lexend', 'dyslexic'])(
  'in %s, bars lie over just what their roots hold',
  async (font) => {
    await openWith('r(r1+2|3)-r4^5', font);
    const bars = allIn(sumLine()).filter(({ props }) => props.testID === 'root-bar');
    const barsOver = ({ x, y, width, height }) =>
      bars.filter(
        (bar) =>
          bar.x < x + width / 2 &&
          x + width / 2 < bar.x + bar.width &&
          y - height < bar.y &&
          bar.y < y + height / 8
      );
    expect([...'1+2−45'].map((character) => barsOver(boxOf(character)).length)).toEqual([
      2, 1, 1, 0, 1, 0,
    ]);
    await tapAcross('1', 0.4);
    expect(drawn()).toContain('!1');
    expect(faultsIn(layOutWindows()[0])).toEqual([]);
  }
);
