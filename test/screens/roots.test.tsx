import { screen, within } from '@testing-library/react-native';

import { open, restart, tapId, tapKeys } from '../support/app';

test.each(['magnitude', 'traditional'])(
  'a root typed on the %s keys is in History after a restart',
  async (layout) => {
    const app = await open({ layout, afterEquals: 'stay' });
    await tapKeys('r16+9=');
    await tapId('tab-history');
    await screen.findByTestId('history-row');
    await restart(app);
    await tapId('tab-history');
    const row = await screen.findByRole('button', {
      name: 'the square root of sixteen, plus nine. thirteen',
    });
    expect(within(row).getAllByTestId('root-bar', { includeHiddenElements: true })).toHaveLength(1);
  }
);
