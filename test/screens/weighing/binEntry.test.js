import { fireEvent, screen } from '@testing-library/react-native';

import { setOnline } from '../../support/pages/office';
import {
  finishAndIssue,
  photographScale,
  renderDraft,
  typeIntoEntry,
  typeOnKeypad,
} from '../../support/pages/weighing';
import { advanceTimers, fillField, pressControl } from '../../support/renderApp';

const getGrossField = () => screen.getByLabelText('Gross');

const confirmAndIssue = async ({ api }, cratesText = '10') => {
  await typeIntoEntry('Crates', cratesText);
  await pressControl('Confirm');
  await finishAndIssue();
  return api.listReceipts()[0].weighings;
};

const renderEntry = async (reading) => {
  const scenario = await renderDraft();
  await photographScale(scenario, reading);
  return scenario;
};

describe('readings', () => {
  it('prefills a reading below the confidence threshold and asks to check it', async () => {
    await renderEntry({ readKg: 70, confidence: 0.79 });

    expect(getGrossField()).toHaveAccessibilityValue({ text: '70' });
    expect(screen.getByText('Check this against the scale')).toBeOnTheScreen();
  });

  it('saves the typed weight with the reading that it replaced', async () => {
    const scenario = await renderEntry({ readKg: 525 });

    await typeIntoEntry('Gross', '52.5');

    expect(await confirmAndIssue(scenario)).toMatchObject([
      { grossKg: 52.5, readKg: 525, readState: 'manual', isReadingReplaced: true },
    ]);
  });

  it('keeps a typed weight when the reading arrives later', async () => {
    const scenario = await renderDraft();
    const releaseReading = scenario.api.holdResponse('POST /weighings/:id/read');
    await photographScale(scenario, { readKg: 525 });
    await typeOnKeypad('52.5');

    releaseReading();
    await advanceTimers();

    expect(getGrossField()).toHaveAccessibilityValue({ text: '52.5' });
    expect(screen.getByText('The photo was read as 525 kg')).toBeOnTheScreen();
  });

  it('asks for the weight when the reader refuses the photo', async () => {
    await renderEntry({ readKg: null });

    expect(screen.getByText('Not readable. Type the weight')).toBeOnTheScreen();
  });

  it('reads a photo taken offline when the signal returns', async () => {
    const scenario = await renderDraft();
    await setOnline(scenario, false);
    await photographScale(scenario, { readKg: 498 });

    await setOnline(scenario, true);

    expect(getGrossField()).toHaveAccessibilityValue({ text: '498' });
  });

  it('saves no bin for a reading that is not confirmed', async () => {
    await renderEntry({ readKg: 520 });

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Photo of scale' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it("requires the first bin's crate count", async () => {
    await renderEntry({ readKg: 520 });

    await pressControl('Confirm');

    expect(screen.getByText('Type the number of crates')).toBeOnTheScreen();
  });

  it('accepts zero crates', async () => {
    const scenario = await renderEntry({ readKg: 520 });

    expect(await confirmAndIssue(scenario, '0')).toMatchObject([{ crates: 0, netKg: 520 }]);
  });

  it.each([
    ['5000.1', 'Gross must be between 0.1 and 5,000 kg'],
    ['20', 'Gross must be more than the tare'],
  ])('refuses a gross weight of %s kg in 10 crates', async (grossText, message) => {
    await renderEntry({ readKg: null });
    await typeOnKeypad(grossText);
    await typeIntoEntry('Crates', '10');

    await pressControl('Confirm');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('highlights a reading of five times the heaviest other bin', async () => {
    const scenario = await renderDraft([105]);

    await photographScale(scenario, { readKg: 525 });

    expect(screen.getByText(/At least 5 times any other bin/)).toBeOnTheScreen();
  });

  it('highlights a typed weight of five times the heaviest other bin', async () => {
    const scenario = await renderDraft([105]);
    await photographScale(scenario, { readKg: null });

    await typeOnKeypad('525');

    expect(screen.getByText(/At least 5 times any other bin/)).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('adds one bin for a double tap', async () => {
    const scenario = await renderDraft([520]);
    await photographScale(scenario, { readKg: 498 });
    const confirmButton = screen.getByRole('button', { name: 'Confirm' });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTimers();

    expect(screen.getByText('2 bins · 20 crates')).toBeOnTheScreen();
  });

  it('stays on the bin when it cannot be stored', async () => {
    const scenario = await renderDraft([520]);
    await photographScale(scenario, { readKg: 498 });
    scenario.controls.failWrite();

    await pressControl('Confirm');

    expect(screen.getByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(getGrossField()).toHaveAccessibilityValue({ text: '498' });
  });

  it('accepts a bin without a photo', async () => {
    const scenario = await renderDraft();
    await pressControl('Add bin without a photo');

    await typeOnKeypad('300');

    expect(await confirmAndIssue(scenario)).toMatchObject([{ grossKg: 300, photoChecksum: null }]);
  });

  it("applies a bin's own pallet weight to that bin alone", async () => {
    const scenario = await renderDraft([520], { containerTare: '25' });
    await photographScale(scenario, { readKg: 520 });

    await pressControl(/Pallet 25 kg/);
    await fillField('Pallet or bin', '18,5');
    await pressControl('Save');

    expect(await confirmAndIssue(scenario)).toMatchObject([{ netKg: 475 }, { netKg: 481.5 }]);
  });
});
