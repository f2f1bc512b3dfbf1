import { screen } from '@testing-library/react-native';

import { setOnline } from '../../support/pages/office';
import { renderReceipt, saveCorrection } from '../../support/pages/receipts';
import { fillField, pressControl } from '../../support/renderApp';

const renderCorrection = async (options) => {
  const scenario = await renderReceipt(options);
  await pressControl('Correct');
  return scenario;
};

describe('the correction form', () => {
  it.each([
    ['Net', '480', '480', '500'],
    ['Gross', '520,3', '500.3', '520,3'],
    ['Crates', '12', '496', '520'],
    ['Crate weight', '1.8', '502', '520'],
    ['Pallet or bin', '25', '475', '520'],
  ])('after %s %s shows net %s and gross %s', async (label, text, net, gross) => {
    await renderCorrection();

    await fillField(label, text);

    expect(screen.getByLabelText('Net')).toHaveDisplayValue(net);
    expect(screen.getByLabelText('Gross')).toHaveDisplayValue(gross);
  });

  it('keeps a net that was typed while the crate count was blank', async () => {
    await renderCorrection();
    await fillField('Crates', '');
    await fillField('Net', '480');

    await fillField('Crates', '5');

    expect(screen.getByLabelText('Gross')).toHaveDisplayValue('490');
  });

  it('shows beside Save the net that a later tare change left', async () => {
    await renderCorrection();
    await fillField('Net', '480');

    await fillField('Crates', '12');

    expect(screen.getByText('Net: 500 kg → 476 kg')).toBeOnTheScreen();
  });

  it('shows the new total of the receipt', async () => {
    await renderCorrection({ weighings: [{ grossKg: 520 }, { grossKg: 320 }] });
    await pressControl(/Bin 2/);

    await fillField('Net', '280.5');

    expect(screen.getByText('780.5 kg')).toBeOnTheScreen();
  });

  it.each([
    ['Enter at least 5 characters', { Net: '480', Reason: '' }],
    [/^Nothing has changed/, { Reason: 'scale misread' }],
    ['Gross must be more than the tare', { Gross: '20', Reason: 'scale misread' }],
    ['This field is required', { Net: '', Reason: 'scale misread' }],
    [/^This could mean thousands or decimals/, { Net: '1.250', Reason: 'scale misread' }],
    ['Enter at most 5,000', { Net: '4990', Reason: 'scale misread' }],
  ])('is blocked with %s', async (message, textsByLabel) => {
    const { api, receipt } = await renderCorrection();

    await saveCorrection(textsByLabel);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.getReceipt(receipt.id).revision).toBe(1);
  });

  it('keeps its values when the save fails', async () => {
    const { controls } = await renderCorrection();
    controls.failWrite();

    await saveCorrection({ Net: '480', Reason: 'scale misread' });

    expect(screen.getByText(/^This could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net')).toHaveDisplayValue('480');
  });

  it('asks before it discards a typed value', async () => {
    await renderCorrection();
    await fillField('Net', '480');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved correction', () => {
  it('is logged with its old and new values, reason and author, offline too', async () => {
    await setOnline(await renderCorrection(), false);

    await saveCorrection({ Crates: '12', Net: '480', Reason: 'scale misread' });

    for (const text of [
      'Bin 1: 500 kg → 480 kg',
      'Gross: 520 kg → 504 kg',
      'Crates: 10 → 12',
      '“scale misread”',
      'Nikos Pappas · 16 Nov 2026, 10:00 · Revision 2',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('changes only the chosen bin', async () => {
    const { api, receipt } = await renderCorrection({ weighings: [{}, {}] });
    await pressControl(/Bin 2/);

    await saveCorrection({ Net: '380', Reason: 'scale misread' });

    expect(api.getReceipt(receipt.id).weighings.map(({ netKg }) => netKg)).toEqual([400, 380]);
  });

  it('is emailed as revision 2', async () => {
    const { api } = await renderCorrection();

    await saveCorrection({ Net: '480', Reason: 'scale misread' });

    expect(api.listEmails().at(-1)).toMatchObject({ revision: 2, netTotalKg: 480 });
  });
});
