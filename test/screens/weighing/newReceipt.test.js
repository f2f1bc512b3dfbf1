import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillProducerForm } from '../../support/pages/office';
import {
  finishAndIssue,
  renderAppWithProducer,
  renderDraft,
  startWeighing,
  typeOnKeypad,
} from '../../support/pages/weighing';
import {
  advanceTimers,
  fillField,
  pressControl,
  renderSignedInApp,
  restartApp,
} from '../../support/renderApp';
import { selectOption } from '../components/selectOption';

const getSelect = (name) => screen.getByRole('combobox', { name });

const renderAppWithReturningProducer = async () => {
  const scenario = createScenario();
  const oranges = scenario.products[1];
  scenario.api.addProducer({ name: 'Anna Alexiou' });
  scenario.api.addReceipt({
    producer: scenario.api.addProducer({ name: 'Nikos Papadakis' }),
    product: oranges,
    size: oranges.sizes[1],
    transporter: 'third',
    transportPlate: 'AXE 9000',
  });
  await renderSignedInApp(scenario);
  return scenario;
};

const openProductStep = async () => {
  await pressControl('New receipt');
  await pressControl(/Nikos Papadakis/);
};

describe('producer step', () => {
  it('lists recent producers first', async () => {
    await renderAppWithReturningProducer();

    await pressControl('New receipt');

    expect(screen.getAllByText(/Alexiou|Papadakis/)[0]).toHaveTextContent('Nikos Papadakis');
  });

  it('finds a Greek name by its Latin spelling', async () => {
    await renderAppWithProducer({ name: 'Κώστας Παπαϊωάννου' });
    await pressControl('New receipt');

    await fillField('Name, VAT number or plate', 'kostas');

    expect(screen.getByText('1 producer')).toBeOnTheScreen();
  });

  it('omits archived producers', async () => {
    await renderAppWithProducer({ archived: true });

    await pressControl('New receipt');

    expect(screen.getByText('No producers yet')).toBeOnTheScreen();
  });

  it('continues with a producer that is added on the way', async () => {
    await renderSignedInApp(createScenario());
    await pressControl('New receipt');
    await pressControl('Add producer');
    await fillProducerForm({ name: 'Sofia Vlachou' });

    await pressControl('Save');

    expect(screen.getByText('Sofia Vlachou')).toBeOnTheScreen();
    expect(getSelect('Product')).toBeOnTheScreen();
  });

  it('leaves no draft when the operator backs out of every step', async () => {
    await renderAppWithProducer();
    await openProductStep();

    await pressControl('Back one step');
    await pressControl('Back');

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
    expect(screen.queryByText('Nikos Papadakis')).not.toBeOnTheScreen();
  });
});

describe('product step', () => {
  it('prefills product, size and crate weight from the last delivery', async () => {
    await renderAppWithReturningProducer();

    await openProductStep();

    expect(getSelect('Product')).toHaveAccessibilityValue({ text: 'Oranges' });
    expect(getSelect('Size')).toHaveAccessibilityValue({ text: 'Large' });
    expect(screen.getByLabelText('Crate weight')).toHaveDisplayValue('1.8');
  });

  it('fills in the crate weight of the chosen size', async () => {
    await renderAppWithReturningProducer();
    await openProductStep();

    selectOption('Size', 'Small');
    await advanceTimers();

    expect(screen.getByLabelText('Crate weight')).toHaveDisplayValue('1.5');
  });

  it('requires a product', async () => {
    await renderAppWithProducer();
    await openProductStep();
    await fillField('Crate weight', '2');

    await pressControl('Next');

    expect(screen.getByText('This field is required')).toBeOnTheScreen();
  });

  it('restores a typed crate weight after the app is terminated', async () => {
    const scenario = await renderAppWithReturningProducer();
    await openProductStep();
    await fillField('Crate weight', '2,25');

    await restartApp(scenario);
    await pressControl(/Continue/);

    expect(screen.getByLabelText('Crate weight')).toHaveDisplayValue('2.25');
  });
});

describe('transport step', () => {
  it('prefills transporter and plate from the last delivery', async () => {
    await renderAppWithReturningProducer();
    await openProductStep();

    await pressControl('Next');

    expect(getSelect('Transported by')).toHaveAccessibilityValue({ text: 'Third party' });
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('AXE 9000');
  });

  it("drops the producer's plate when the buyer transports", async () => {
    const { api } = await renderDraft([520], { transporter: 'Buyer' });

    await finishAndIssue();

    expect(api.listReceipts()).toMatchObject([{ transporter: 'buyer', transportPlate: null }]);
  });

  it('keeps a typed plate when the transporter changes', async () => {
    await renderAppWithReturningProducer();
    await openProductStep();
    await pressControl('Next');
    await fillField('Plate', 'ABC 999');

    selectOption('Transported by', 'Buyer');
    await advanceTimers();

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('ABC 999');
  });

  it.each(['93,5', '93.5'])('accepts %s as 93.5 expected kg', async (expectedKg) => {
    await renderDraft([], { expectedKg });

    expect(screen.getByText('of 93.5 kg')).toBeOnTheScreen();
  });

  it.each([
    ['1.250', /could mean thousands or decimals/],
    ['0', 'Enter a number greater than 0'],
  ])('refuses %s as expected kg', async (expectedKg, message) => {
    await renderAppWithProducer();

    await startWeighing({ expectedKg });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('puts the note on the receipt', async () => {
    const { api } = await renderDraft([520], { note: 'Koroneiki, parcel 12' });

    await finishAndIssue();

    expect(api.listReceipts()).toMatchObject([{ note: 'Koroneiki, parcel 12' }]);
  });
});

describe('taps for a returning producer with correct readings', () => {
  const countTapsToIssue = async (binCount) => {
    const { api } = await renderAppWithReturningProducer();
    let tapCount = 0;
    const tapControls = async (...names) => {
      for (const name of names) await pressControl(name);
      tapCount += names.length;
    };

    api.queueReading({ readKg: 518 });
    await tapControls('New receipt', /Nikos Papadakis/, 'Next', 'Start weighing', 'Photo of scale');
    await typeOnKeypad('10');
    await tapControls('Confirm');
    for (let index = 1; index < binCount; index += 1) {
      api.queueReading({ readKg: 518 });
      await tapControls('Add bin', 'Confirm');
    }
    await tapControls('Finish', 'Issue receipt');
    return { tapCount, netTotalKg: api.listReceipts()[1].netTotalKg };
  };

  it('issues a one-bin receipt in 8 taps', async () => {
    expect(await countTapsToIssue(1)).toEqual({ tapCount: 8, netTotalKg: 500 });
  });

  it('takes 2 taps for each further bin', async () => {
    expect(await countTapsToIssue(3)).toEqual({ tapCount: 12, netTotalKg: 1500 });
  });
});
