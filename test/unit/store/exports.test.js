import { sumKg } from '@kantari/core';

import { selectSeasonSummary } from '../../../src/redux/selectors/summary';
import { exportReceipts } from '../../../src/redux/thunks/exports';
import { voidReceipt } from '../../../src/redux/thunks/receipts';
import { syncNow } from '../../../src/redux/thunks/sync';
import { weighDraft } from '../../support/storeDriver';
import { readExportRows } from '../exports/exportFiles';
import { issueOffline, setUpPhone } from './setUpPhone';

const exportRows = async ({ controls, store }, format, range) => {
  await store.dispatch(exportReceipts({ format, range }));
  return readExportRows(format, controls.listSharedFiles().at(-1).bytes);
};

// 1,078.7 kg count: 498.7 sent, 480 after a correction and 100 unsent. The others must not.
const setUpSeason = async () => {
  const phone = await setUpPhone();
  const { api, producer, store } = phone;
  api.addReceipt({ weighings: [{ grossKg: 520.3, crates: 12, crateWeightKg: 1.8 }] });
  api.addCorrection(api.addReceipt({ issuedAt: '2026-10-05T08:00:00Z' }), { newKg: 480 });
  api.addReceipt({ issuedAt: '2026-08-31T08:00:00Z' });
  const duplicate = api.addReceipt();
  await store.dispatch(syncNow());
  await store.dispatch(voidReceipt(duplicate.id, 'issued twice'));
  await issueOffline(phone, [120]);
  await weighDraft(store, producer.id);
  return phone;
};

describe.each(['xlsx', 'csv', 'xml', 'json'])('the %s export', (format) => {
  it("has Summary's net total, without drafts and void receipts", async () => {
    const phone = await setUpSeason();

    const rows = await exportRows(phone, format, { from: '2026-09-01', to: '2026-11-16' });

    expect(selectSeasonSummary(phone.store.getState()).netKg).toBe(1078.7);
    expect(sumKg(rows.map(({ netKg }) => netKg))).toBe(1078.7);
  });

  it('puts a receipt issued at 2026-10-31T22:30Z in November', async () => {
    const phone = await setUpPhone();
    phone.api.addReceipt({ issuedAt: '2026-10-31T22:30:00Z' });
    await phone.store.dispatch(syncNow());

    const rows = await exportRows(phone, format, { from: '2026-11-01', to: '2026-11-30' });

    expect(rows).toMatchObject([{ date: '2026-11-01' }]);
  });
});
