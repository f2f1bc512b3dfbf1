import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { openFromMenu } from '../../support/pages/office';
import { listReceiptNumbers, openTab } from '../../support/pages/receipts';
import { advanceTimers, renderSignedInApp } from '../../support/renderApp';

// The control has no role. That of the screen which was opened last is last in the tree.
const pullToRefresh = async () => {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTimers();
};

describe('pull to refresh', () => {
  let api;

  beforeEach(async () => {
    const scenario = createScenario();
    api = scenario.api;
    await renderSignedInApp(scenario);
  });

  it.each(['Attention', 'Today', 'Season', 'History'])(
    'shows another phone’s receipt on %s',
    async (tabName) => {
      await openTab(tabName);
      api.addReceipt({ expectedKg: 100 });

      await pullToRefresh();

      expect(listReceiptNumbers()).toEqual(['R-2026-0001']);
    },
  );

  it('shows another phone’s producer on Producers', async () => {
    await openFromMenu(/Producers/);
    api.addProducer({ name: 'Sofia Vlachou' });

    await pullToRefresh();

    expect(screen.getByText('Sofia Vlachou')).toBeOnTheScreen();
  });
});
