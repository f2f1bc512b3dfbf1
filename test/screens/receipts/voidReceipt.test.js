import { screen } from '@testing-library/react-native';

import { renderReceipt, voidOpenReceipt } from '../../support/pages/receipts';
import { finishAndIssue } from '../../support/pages/weighing';
import { pressControl } from '../../support/renderApp';

describe('Void receipt', () => {
  it('requires a reason', async () => {
    const { api, receipt } = await renderReceipt();

    await voidOpenReceipt('');

    expect(screen.getByText('Enter at least 5 characters')).toBeOnTheScreen();
    expect(api.getReceipt(receipt.id).isVoid).toBe(false);
  });

  it('emails the producer a void receipt of 0 kg', async () => {
    const { api } = await renderReceipt();

    await voidOpenReceipt('Wrong producer');

    expect(api.listEmails().at(-1)).toMatchObject({ isVoid: true, netTotalKg: 0 });
  });

  it('leaves a receipt that cannot be corrected', async () => {
    await renderReceipt();
    await voidOpenReceipt('Wrong producer');

    await pressControl('Done');

    expect(screen.getByText('Void: 500 kg → 0 kg')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });

  it('offers a copy with the same bins and photos', async () => {
    const { api, receipt } = await renderReceipt();
    await voidOpenReceipt('Wrong producer');

    await pressControl('Reissue as a copy');
    await finishAndIssue();

    expect(api.listReceipts()[1].weighings).toMatchObject([
      { netKg: 500, photoChecksum: receipt.weighings[0].photoChecksum },
    ]);
  });

  it('still offers the copy on the void receipt', async () => {
    await renderReceipt();
    await voidOpenReceipt('Wrong producer');
    await pressControl('Done');

    await pressControl('Reissue as a copy');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });
});
