import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { listReceiptNumbers, openTab } from '../../support/pages/receipts';
import { advanceTimers, fillField, pressControl, renderSignedInApp } from '../../support/renderApp';

// Each receipt has 400 kg of Olives, except the 405 kg of Oranges in R-2026-0004.
const renderSeason = async () => {
  const scenario = createScenario();
  const { api, products } = scenario;
  const producer = api.addProducer();
  api.addReceipt({ issuedAt: '2026-08-31T08:00:00Z' });
  api.addReceipt({ issuedAt: '2026-11-15T21:30:00Z' });
  api.addReceipt({ producer, issuedAt: '2026-11-15T22:30:00Z' });
  api.addReceipt({ producer, product: products[1] });
  api.addCorrection(api.addReceipt(), { kind: 'void' });
  await renderSignedInApp(scenario);
  return scenario;
};

describe('Today', () => {
  it('totals the day in the company’s time zone, without void receipts', async () => {
    await renderSeason();

    await openTab('Today');

    expect(screen.root).toHaveTextContent(/805kg net.*2Receipts.*1Producer/);
  });

  it('opens History on a product of the day', async () => {
    await renderSeason();
    await openTab('Today');

    await pressControl('Olives');

    expect(listReceiptNumbers()).toEqual(['R-2026-0005', 'R-2026-0003']);
  });

  it('replaces an earlier search in History', async () => {
    await renderSeason();
    await openTab('History');
    await fillField('Receipt number', '0001');
    await openTab('Today');

    await pressControl('Oranges');

    expect(listReceiptNumbers()).toEqual(['R-2026-0004']);
  });

  it('opens one of the latest receipts', async () => {
    await renderSeason();
    await openTab('Today');

    await pressControl(/R-2026-0004/);

    expect(screen.getByRole('heading', { name: 'R-2026-0004' })).toBeOnTheScreen();
  });

  it('starts again at midnight', async () => {
    const { controls } = await renderSeason();
    await openTab('Today');

    controls.setTime('2026-11-16T22:00:00Z');
    await advanceTimers(30_000);

    expect(screen.getByText('Tuesday 17 November')).toBeOnTheScreen();
    expect(screen.getByText(/^No receipts yet today/)).toBeOnTheScreen();
  });
});

describe('Season', () => {
  it('totals the receipts from the season start onward', async () => {
    await renderSeason();

    await openTab('Season');

    expect(screen.root).toHaveTextContent(/1,205kg net.*3Receipts.*2Producers/);
  });

  it('has an empty state instead of a chart', async () => {
    await renderSignedInApp(createScenario());

    await openTab('Season');

    expect(screen.getByText(/^No receipts yet this season/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Net weight by week' })).toBeNull();
  });
});
