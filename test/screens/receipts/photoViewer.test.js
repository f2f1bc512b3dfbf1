import { screen } from '@testing-library/react-native';

import { setOnline } from '../../support/pages/office';
import { createReceiptScenario, openReceipt, renderReceipt } from '../../support/pages/receipts';
import { pressControl, renderSignedInApp } from '../../support/renderApp';

const WEIGHINGS = [{ grossKg: 520 }, { photoChecksum: null }, { grossKg: 498.5 }];

describe('the photo viewer', () => {
  it('opens on the pressed bin, with its gross weight', async () => {
    await renderReceipt({ weighings: WEIGHINGS });

    await pressControl(/Bin 3/);

    expect(screen.getByRole('img', { name: 'Scale photo of bin 3' })).toBeOnTheScreen();
    expect(screen.getByText('Gross 498.5 kg')).toBeOnTheScreen();
  });

  it('skips a bin without a photo', async () => {
    await renderReceipt({ weighings: WEIGHINGS });
    await pressControl(/Bin 1/);

    await pressControl('Next bin');

    expect(screen.getByRole('img', { name: 'Scale photo of bin 3' })).toBeOnTheScreen();
  });

  it('downloads a photo when the signal returns', async () => {
    const scenario = createReceiptScenario();
    await renderSignedInApp(scenario);
    await setOnline(scenario, false);
    await openReceipt();
    await pressControl(/Bin 1/);
    expect(screen.getByText('Photo not available')).toBeOnTheScreen();

    await setOnline(scenario, true);

    expect(screen.getByRole('img', { name: 'Scale photo of bin 1' })).toBeOnTheScreen();
  });
});
