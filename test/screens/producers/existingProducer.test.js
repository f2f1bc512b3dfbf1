import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { openFromMenu, setOnline } from '../../support/pages/office';
import { fillField, pressControl, renderSignedInApp } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const addProducer = () => scenario.api.addProducer({ name: 'Sofia Vlachou' });

const renderForm = async () => {
  await renderSignedInApp(scenario);
  await openFromMenu('Producers', /Sofia Vlachou/);
};

describe('A producer without receipts', () => {
  let producer;

  beforeEach(async () => {
    producer = addProducer();
    await renderForm();
  });

  it('keeps an edit that another phone made while the form was open', async () => {
    scenario.api.updateProducer(producer.id, { address: 'Pylos' });
    await setOnline(scenario, false);
    await setOnline(scenario, true);

    await fillField('Phone', '6971234567');
    await pressControl('Save');

    expect(scenario.api.listProducers()).toMatchObject([{ address: 'Pylos', phone: '6971234567' }]);
  });

  it('loses the email when its field is cleared', async () => {
    await fillField('Email', '');
    await pressControl('Save');

    expect(scenario.api.listProducers()).toMatchObject([{ email: null }]);
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete producer');
    await pressControl('Delete');

    expect(scenario.api.listProducers()).toMatchObject([{ deleted: true }]);
  });

  it('closes an edited form after deletion without a second question', async () => {
    await fillField('Phone', '697');

    await pressControl('Delete producer');
    await pressControl('Delete');

    expect(screen.getByText('No producers yet')).toBeOnTheScreen();
  });
});

describe('A producer with receipts', () => {
  beforeEach(async () => {
    const { api, products } = scenario;
    const producer = addProducer();
    api.addReceipt({ producer, issuedAt: '2026-02-01T08:00:00Z' });
    api.addReceipt({ producer, weighings: [{ grossKg: 520 }] });
    api.addReceipt({ producer, product: products[1], weighings: [{ grossKg: 315 }] });
    api.addReceipt();
    await renderForm();
  });

  it('shows the season total by product', () => {
    expect(screen.getByRole('button', { name: /Olives/ })).toHaveTextContent(/500\skg/);
    expect(screen.getByRole('button', { name: /Oranges/ })).toHaveTextContent(/300\skg/);
    expect(screen.getByText(/^800\skg$/)).toBeOnTheScreen();
  });

  it('opens only their own receipts in History', async () => {
    await pressControl('All receipts');

    expect(screen.getAllByText(/R-2026-/)).toHaveLength(3);
  });

  it('is archived instead of deleted', async () => {
    await pressControl('Archive producer');
    await pressControl('Archive');

    expect(scenario.api.listProducers()).toContainEqual(
      expect.objectContaining({ name: 'Sofia Vlachou', archived: true, deleted: false }),
    );
  });
});
