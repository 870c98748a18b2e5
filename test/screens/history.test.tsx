import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import fixture from '../fixtures/saved-1.0.json';
import { open, settle, shown, tap, tapId, tapKeys } from '../support/app';

const rows = () => screen.queryAllByTestId('history-row').map(shown);

test('check 11: swipe one of three away, undo, and clear all', async () => {
  const { storage } = await open({ afterEquals: 'stay' });
  for (const text of ['1+1=', '2+2=', '3+3=']) await tapKeys(text);
  await tapId('tab-history');
  expect(screen.getByText('Today')).toBeVisible();

  async function swipe(translationX) {
    const gesture = getByGestureTestId(`swipe-${storage.saved('history')[1].id}`);
    act(() => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
    await settle();
  }
  await swipe(-30);
  expect(rows()).toHaveLength(3);
  await swipe(-200);
  expect(rows()).toEqual(['3+36', '1+12']);
  await tap('Delete one, plus one');
  await tap('Undo');
  await tap('Undo');
  expect(rows()).toEqual(['3+36', '2+24', '1+12']);

  await tap('Clear all');
  await tap('Cancel');
  expect(storage.saved('history')).toHaveLength(3);
  await tap('Clear all');
  await tap('Yes, clear all');
  expect(screen.getByText('Your sums will appear here.')).toBeVisible();
  expect(storage.saved('history')).toEqual([]);
});

test("an entry reopens in today's language and format", async () => {
  await open({ language: 'de', decimalMode: 'fixed' }, { history: fixture.history });
  await tapId('tab-history');
  expect(screen.getByText(/\d\. Januar/)).toBeVisible();
  await tap(/^zwei, plus drei/);
  expect(shown('answer-card')).toContain('=14,00');
  expect(screen.getByText(/Punkt vor Strich/)).toBeVisible();
});
