import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { openFromMenu, setOnline } from '../../support/pages/office';
import { createReceiptScenario, openReceipt, saveCorrection } from '../../support/pages/receipts';
import { pickDay, pressControl, renderSignedInApp } from '../../support/renderApp';

const renderExport = async () => {
  const scenario = createReceiptScenario({ weighings: [{ grossKg: 520 }, { grossKg: 320.5 }] });
  await renderSignedInApp(scenario, scenario.accountant);
  await openFromMenu(/Export/);
  return scenario;
};

const exportCsv = async () => {
  await pressControl(/CSV/, 'radio');
  await pressControl('Export and share');
};

const readExportedWeights = ({ controls }) =>
  parse(Buffer.from(controls.listSharedFiles()[0].bytes), { bom: true, columns: true }).map(
    (row) => row['Net kg'],
  );

describe('Export', () => {
  it('shows what the period holds', async () => {
    await renderExport();

    expect(screen.root).toHaveTextContent(/Receipts1Weighings2Net weight800\.5 kg/);
  });

  it('warns of a correction that has not reached the server', async () => {
    const scenario = createReceiptScenario();
    await renderSignedInApp(scenario, scenario.admin);
    await setOnline(scenario, false);
    await openReceipt();
    await pressControl('Correct');
    await saveCorrection({ Net: '480', Reason: 'scale misread' });
    await pressControl('Back');

    await openFromMenu(/Export/);

    expect(screen.getByText(/^1 receipt or its correction has not reached/)).toBeOnTheScreen();
  });

  it('syncs first, so that the file has another phone’s latest receipt', async () => {
    const scenario = await renderExport();
    scenario.api.addReceipt();

    await exportCsv();

    expect(readExportedWeights(scenario)).toEqual(['500', '300.5', '400']);
  });

  it.each([
    ['Today', 'XLSX', 'kantari_2026-11-16_2026-11-16.xlsx'],
    ['Last month', 'XML', 'kantari_2026-10-01_2026-10-31.xml'],
    ['Season', 'JSON', 'kantari_2026-09-01_2026-11-16.json'],
  ])('shares %s as %s', async (period, format, fileName) => {
    const { api, controls } = await renderExport();
    api.addReceipt({ issuedAt: '2026-10-20T08:00:00Z' });
    await pressControl(period, 'radio');
    await pressControl(new RegExp(format), 'radio');

    await pressControl('Export and share');

    expect(controls.listSharedFiles()).toMatchObject([{ fileName }]);
  });

  it('shows its progress while it syncs', async () => {
    const { api } = await renderExport();
    api.holdRequest('GET /sync');

    await exportCsv();

    expect(
      screen.getByRole('progressbar', { name: 'Getting the latest receipts…' }),
    ).toBeOnTheScreen();
  });

  it('says that it could not sync before it builds a file', async () => {
    const { api, controls } = await renderExport();
    api.setOffline(true);

    await exportCsv();

    expect(screen.getByText(/^This phone last synced on 16 Nov 2026, 10:00/)).toBeOnTheScreen();
    expect(controls.listSharedFiles()).toEqual([]);
  });

  it('exports what the phone has when the user goes on offline', async () => {
    const scenario = await renderExport();
    await setOnline(scenario, false);
    await exportCsv();

    await pressControl('Export anyway');

    expect(readExportedWeights(scenario)).toEqual(['500', '300.5']);
  });

  it('explains an empty period and shares no file', async () => {
    const { controls } = await renderExport();
    await pressControl('Last month', 'radio');

    await exportCsv();

    expect(screen.getByText(/^No receipt was issued in this period/)).toBeOnTheScreen();
    expect(controls.listSharedFiles()).toEqual([]);
  });

  it('refuses an inverted range', async () => {
    await renderExport();

    await pickDay('From', '2026-11-17');

    expect(screen.getByText('The “From” date is after the “To” date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
  });

  it('can be tried again after the share sheet failed', async () => {
    const { controls } = await renderExport();
    controls.queueShareError();
    await exportCsv();
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();

    await pressControl('Export and share');

    expect(controls.listSharedFiles()).toHaveLength(1);
  });
});
