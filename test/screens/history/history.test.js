import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { listReceiptNumbers, openTab } from '../../support/pages/receipts';
import { fillField, pickDay, pressControl, renderSignedInApp } from '../../support/renderApp';
import { selectOption } from '../components/selectOption';

const applyFilters = () => pressControl(/^Show \d+ receipt/);

describe('History', () => {
  beforeEach(async () => {
    const scenario = createScenario();
    const { api, products } = scenario;
    const producer = api.addProducer({ name: 'Κώστας Παπαϊωάννου' });
    api.addReceipt({ producer, issuedAt: '2026-11-14T08:00:00Z' });
    api.addReceipt({ product: products[1], issuedAt: '2026-11-15T08:00:00Z' });
    api.addCorrection(api.addReceipt({ provisionalNumber: 'K7Q-2026-0143' }), { newKg: 380.5 });
    api.addCorrection(api.addReceipt(), { kind: 'void' });
    await renderSignedInApp(scenario);
    await openTab('History');
  });

  it('lists the newest receipt first', () => {
    expect(listReceiptNumbers()).toEqual([
      'R-2026-0004',
      'R-2026-0003',
      'R-2026-0002',
      'R-2026-0001',
    ]);
  });

  it('heads each day with its total', () => {
    expect(screen.root).toHaveTextContent(
      /Mon 16 Nov380\.5 kg.*Sun 15 Nov405 kg.*Sat 14 Nov400 kg/,
    );
  });

  it.each([
    ['r-2026-0002', 'R-2026-0002'],
    ['K7Q-2026-0143', 'R-2026-0003'],
    ['143', 'R-2026-0003'],
  ])('finds "%s"', async (query, receiptNumber) => {
    await fillField('Receipt number', query);

    expect(listReceiptNumbers()).toEqual([receiptNumber]);
  });

  it('offers all receipts again when nothing matches', async () => {
    await fillField('Receipt number', '9999(');

    await pressControl('Show all receipts');

    expect(listReceiptNumbers()).toHaveLength(4);
  });

  it('filters by an inclusive date range', async () => {
    await pressControl('Filters');
    await pickDay('From', '2026-11-14');
    await pickDay('To', '2026-11-15');

    await applyFilters();

    expect(listReceiptNumbers()).toEqual(['R-2026-0002', 'R-2026-0001']);
  });

  it('refuses an inverted date range', async () => {
    await pressControl('Filters');
    await pickDay('From', '2026-11-16');
    await pickDay('To', '2026-11-15');

    expect(screen.getByText('The “From” date is after the “To” date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show 0 receipts' })).toBeDisabled();
  });

  it('filters by a producer that is found in Latin spelling', async () => {
    await pressControl('Filters');
    await pressControl('Producer');
    await fillField('Name, VAT number or plate', 'kostas');
    await pressControl(/^VAT \d/);

    await applyFilters();

    expect(listReceiptNumbers()).toEqual(['R-2026-0001']);
  });

  it.each([
    ['Product', 'Oranges', 'R-2026-0002'],
    ['Status', 'Corrected', 'R-2026-0003'],
    ['Status', 'Void', 'R-2026-0004'],
  ])('filters by %s %s', async (label, option, receiptNumber) => {
    await pressControl('Filters');
    selectOption(label, option);

    await applyFilters();

    expect(listReceiptNumbers()).toEqual([receiptNumber]);
  });

  it('removes one filter through its chip', async () => {
    await pressControl('Filters');
    await pickDay('To', '2026-11-15');
    selectOption('Product', 'Oranges');
    await applyFilters();

    await pressControl('Remove filter: Oranges');

    expect(listReceiptNumbers()).toEqual(['R-2026-0002', 'R-2026-0001']);
  });

  it('forgets the changes of a sheet that was closed', async () => {
    await pressControl('Filters');
    selectOption('Product', 'Oranges');
    await pressControl('Close');

    await pressControl('Filters');

    expect(screen.getByRole('button', { name: 'Show 4 receipts' })).toBeOnTheScreen();
  });
});

describe('an empty History', () => {
  it('offers a new receipt', async () => {
    await renderSignedInApp(createScenario());

    await openTab('History');

    expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New receipt' })).toBeOnTheScreen();
  });
});
