/** On a small phone every move is whole in view, and neither its picture nor Next shifts. */
import { Platform } from 'react-native';

import { allIn, textIn } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { faultsIn } from './faults';
import { savePicture } from './picture';
import { user } from './user';
import { open, resize, shown } from '../support/app';

async function look(name) {
  await settleLayout();
  const windows = layOutWindows();
  const path = `build/layout/${Platform.OS}-workings/${name.replace(/\W/g, '_')}.png`;
  if (process.env.SUMLIGHT_PICTURES) await savePicture(path, windows);
  const boxWith = (id) => allIn(windows[0]).find(({ props }) => props.testID === id);
  return { boxWith, faults: faultsIn(windows[0]).map((fault) => `${name}: ${fault}`) };
}

const placeOf = ({ x, y, width, height }) => [x, y, width, height].map(Math.round).join();

test.each([640, 568])('at 360 × %d', async (height) => {
  await open({ layout: height < 600 ? 'traditional' : 'magnitude' });
  resize(360, height);
  const found = [];
  for (const sum of ['864/24', '1|2+1|3', '52-27']) {
    if (user.sees('go-back')) await user.tapId('go-back');
    await user.type(`${sum}=`);
    const places = new Set();
    for (let move = 1; ; move++) {
      const { boxWith, faults } = await look(`${height} ${sum} ${move}`);
      found.push(...faults);
      expect(textIn(boxWith('move-in-use'))).toContain('Let me try');
      places.add(['move-picture', 'step-next'].map(boxWith).map(placeOf).join(' '));
      if (textIn(boxWith('step-next')) === 'Done') break;
      await user.tapId('step-next');
    }
    if (places.size > 1) found.push(`${sum} shifts: ${[...places].join('; ')}`);
  }
  await user.tap('Let me try');
  found.push(...(await look(`${height} turn`)).faults);
  for (const key of ['9', '8', 'check']) await user.tapId(`pad-${key}`);
  found.push(...(await look(`${height} hint`)).faults);
  expect(found).toEqual([]);
});

test('at 360 × 640, a low picture leaves room for the answer, and giving up shows it', async () => {
  await open();
  resize(360, 640);
  async function answerIsWhole(name) {
    const { boxWith } = await look(name);
    const back = boxWith('go-back');
    return boxWith('answer-card').y >= back.y + back.height;
  }
  await user.type('1|2+1|3=');
  expect(await answerIsWhole('low picture')).toBe(true);
  await user.tapId('go-back');
  await user.type('347*26=');
  await user.tap('Let me try');
  expect((await look('tall picture')).faults).toEqual([]);
  await user.tap('Show the answer');
  expect(await answerIsWhole('given up')).toBe(true);
});

test('at 360 × 640, the answer card offers its other forms and stays in sight', async () => {
  await open();
  resize(360, 640);
  await user.type('187/12=');
  for (const form of ['Left over', 'Fraction', 'More digits', 'Decimal', 'Left over']) {
    await user.tap(`Change to: ${form}`);
    const { boxWith, faults } = await look(form);
    const back = boxWith('go-back');
    expect([faults, boxWith('answer-card').y >= back.y + back.height]).toEqual([[], true]);
  }
  expect(shown('answer-card')).toContain('15,with7leftover');
});

test('an answer card that has to give way to a move is not left half cut', async () => {
  await open({ language: 'de', font: 'dyslexic' });
  resize(360, 640);
  await user.type('1|2+1|3=');
  const { boxWith, faults } = await look('tall answer');
  const [card, back] = ['answer-card', 'go-back'].map(boxWith);
  expect(faults).toEqual([]);
  expect(card.y + card.height).toBeLessThanOrEqual(back.parent.y + back.parent.height);
});

test.each(['4003-1278', '347*26'])('%s heads its turn whole, above its button', async (sum) => {
  await open({ afterEquals: 'letMeTry' });
  resize(360, 640);
  await user.type(`${sum}=`);
  const { boxWith, faults } = await look(`${sum} heading`);
  const { parent: title } = boxWith('go-back');
  expect(faults).toEqual([]);
  expect(boxWith('turn-heading').y).toBeGreaterThanOrEqual(title.y + title.height);
  expect(textIn(boxWith('move-in-use'))).toContain('Show the answer');
});
