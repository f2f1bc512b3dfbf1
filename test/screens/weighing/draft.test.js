import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseDraftAction,
  finishAndIssue,
  renderDraft,
  startWeighing,
  typeOnKeypad,
  weighBin,
} from '../../support/pages/weighing';
import { advanceTimers, fillField, pressControl } from '../../support/renderApp';
import { selectOption } from '../components/selectOption';

const IDLE_SYNC_INTERVAL_MS = 120_000;

const editFirstBin = async (grossText) => {
  await pressControl(/Bin 1/);
  await typeOnKeypad(grossText);
  await pressControl('Confirm');
};

const removeFirstBin = async () => {
  await pressControl(/Bin 1/);
  await pressControl('Remove bin');
  await pressControl('Remove');
};

const issueAndListGrossWeights = async ({ api }) => {
  await finishAndIssue();
  return api.listReceipts()[0].weighings.map(({ grossKg }) => grossKg);
};

const pullSecondProducer = async ({ api }) => {
  api.addProducer({ name: 'Sofia Vlachou', plate: 'AXE 9000' });
  await advanceTimers(IDLE_SYNC_INTERVAL_MS);
};

describe('running total', () => {
  it('shows an excess at once', async () => {
    await renderDraft([1070], { expectedKg: '1000' });

    expect(screen.getByText('5% over expected')).toBeOnTheScreen();
  });

  it('shows a shortfall only at Review', async () => {
    await renderDraft([520], { expectedKg: '1000' });
    expect(screen.queryByText(/under expected/)).not.toBeOnTheScreen();

    await pressControl('Finish');

    expect(screen.getByText('500 kg under expected (50%)')).toBeOnTheScreen();
  });
});

describe('changing a bin', () => {
  it('replaces the weight of an edited bin', async () => {
    const scenario = await renderDraft([520, 498]);

    await editFirstBin('502');

    expect(await issueAndListGrossWeights(scenario)).toEqual([502, 498]);
  });

  it('undoes an edit', async () => {
    const scenario = await renderDraft([520, 498]);
    await editFirstBin('502');

    await pressControl('Undo');

    expect(await issueAndListGrossWeights(scenario)).toEqual([520, 498]);
  });

  it('removes a bin', async () => {
    const scenario = await renderDraft([520, 498]);

    await removeFirstBin();

    expect(await issueAndListGrossWeights(scenario)).toEqual([498]);
  });

  it('restores a removed bin at its index', async () => {
    const scenario = await renderDraft([520, 498]);
    await removeFirstBin();

    await pressControl('Undo');

    expect(await issueAndListGrossWeights(scenario)).toEqual([520, 498]);
  });

  it('keeps the confirmed weight when a bin is photographed again', async () => {
    const { api, controls } = await renderDraft([520]);
    const { checksum } = controls.queuePhoto();
    api.queueReading({ readKg: 528 });
    await pressControl(/Bin 1/);

    await pressControl('Retake');
    await pressControl('Confirm');
    await finishAndIssue();

    expect(api.listReceipts()[0].weighings).toMatchObject([
      { grossKg: 520, photoChecksum: checksum },
    ]);
  });
});

describe('changing the draft', () => {
  it('recomputes the bins for another product and shows the new total', async () => {
    await renderDraft([520]);
    await chooseDraftAction('Change product or tare');

    selectOption('Product', 'Oranges');
    await pressControl('Save');

    expect(screen.getByText('The net total changed from 500 kg to 505 kg.')).toBeOnTheScreen();
    expect(screen.getByText('505.0 kg')).toBeOnTheScreen();
  });

  it('changes the producer and takes their plate', async () => {
    const scenario = await renderDraft([520]);
    await pullSecondProducer(scenario);
    await chooseDraftAction('Change producer');

    await pressControl(/Sofia Vlachou/);
    await finishAndIssue();

    expect(scenario.api.listReceipts()).toMatchObject([
      { snapshot: { producer: { name: 'Sofia Vlachou' } }, transportPlate: 'AXE 9000' },
    ]);
  });

  it('changes the expected weight', async () => {
    await renderDraft([520]);
    await chooseDraftAction('Transport, expected kg, note');

    await fillField('Expected kg', '800');
    await pressControl('Save');

    expect(screen.getByText('of 800 kg')).toBeOnTheScreen();
  });

  it('deletes a draft with its photos after confirmation', async () => {
    const { controls } = await renderDraft([520]);
    await chooseDraftAction('Delete draft');

    await pressControl('Delete draft');

    expect(screen.queryByText(/Nikos Papadakis/)).not.toBeOnTheScreen();
    expect(controls.listFilePaths()).toEqual([]);
  });

  it('keeps the bins of two trucks apart', async () => {
    const scenario = await renderDraft([520]);
    await pullSecondProducer(scenario);
    await pressControl('Back');
    await startWeighing({ producerName: 'Sofia Vlachou' });
    await weighBin(scenario, 310);
    await pressControl('Back');

    fireEvent.press(screen.getByHintText(/Nikos Papadakis/));
    await advanceTimers();
    await weighBin(scenario, 498);

    expect(await issueAndListGrossWeights(scenario)).toEqual([520, 498]);
  });
});
