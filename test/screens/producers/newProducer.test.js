import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillFields, fillProducerForm, openFromMenu, setOnline } from '../../support/pages/office';
import { fillField, pressControl, renderSignedInApp } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const renderForm = async () => {
  await renderSignedInApp(scenario);
  await openFromMenu('Producers', 'Add producer');
};

describe('New producer', () => {
  it('appears in the list when saved offline', async () => {
    await renderForm();
    await setOnline(scenario, false);

    await fillProducerForm({ name: 'Sofia Vlachou' });
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Sofia Vlachou/ })).toBeOnTheScreen();
  });

  it('sends every field in its normalized form', async () => {
    await renderForm();

    await fillProducerForm({
      name: ' Sofia Vlachou ',
      vat: 'EL 123 456 783',
      vatStatus: 'Regular',
    });
    await fillFields({
      Email: 'Sofia@Example.gr',
      Phone: '6971234567',
      'Vehicle plate': 'κμη-1234',
      'Tax office': 'Kalamata',
      Address: 'Meligalas',
      'Accounting code': '50.00.012',
    });
    await pressControl('Save');

    expect(scenario.api.listProducers()).toMatchObject([
      {
        name: 'Sofia Vlachou',
        vat: '123456783',
        vatStatus: 'regular',
        email: 'sofia@example.gr',
        phone: '6971234567',
        plate: 'ΚΜΗ-1234',
        taxOffice: 'Kalamata',
        address: 'Meligalas',
        accountingCode: '50.00.012',
      },
    ]);
  });

  it('never assumes a VAT status', async () => {
    await renderForm();

    await fillFields({ Name: 'Sofia Vlachou', 'VAT number': '123456783' });
    await pressControl('Save');

    expect(screen.getByText('This field is required')).toBeOnTheScreen();
    expect(scenario.api.listProducers()).toEqual([]);
  });

  it('refuses a VAT number that another producer has', async () => {
    scenario.api.addProducer({ vat: '123456783' });
    await renderForm();

    await fillProducerForm({ vat: '123456783' });
    await pressControl('Save');

    expect(screen.getByText('Another producer already has this VAT number')).toBeOnTheScreen();
  });

  it('leads to the archived producer who has the VAT number', async () => {
    scenario.api.addProducer({ name: 'Petros Manos', vat: '123456783', archived: true });
    await renderForm();

    await fillField('VAT number', 'EL123456783');
    await pressControl('Open producer');

    expect(screen.getByRole('heading', { name: 'Petros Manos' })).toBeOnTheScreen();
  });

  it('keeps the input when the phone cannot store it', async () => {
    await renderForm();
    await fillProducerForm({ name: 'Sofia Vlachou' });
    scenario.controls.failWrite();

    await pressControl('Save');

    expect(screen.getByText(/^This could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sofia Vlachou');
  });

  it('asks before discarding typed text', async () => {
    await renderForm();
    await fillField('Name', 'Sofia');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('New producer within a new receipt', () => {
  beforeEach(async () => {
    scenario.api.addProducer({ name: 'Petros Manos', vat: '147258367', archived: true });
    await renderSignedInApp(scenario);
    await pressControl('New receipt');
    await pressControl('Add producer');
  });

  it('continues with the product step after Save', async () => {
    await fillProducerForm();
    await pressControl('Save');

    expect(screen.getByRole('combobox', { name: 'Product' })).toBeOnTheScreen();
  });

  it('restores and uses the archived producer who has the VAT number', async () => {
    await fillField('VAT number', '147258367');

    await pressControl('Restore and use');
    await pressControl('Discard');

    expect(screen.getByRole('combobox', { name: 'Product' })).toBeOnTheScreen();
    expect(scenario.api.listProducers()).toMatchObject([{ archived: false }]);
  });
});
