import { buildReceipt } from '@kantari/core/test/builders';

import { assertRowCountIsAllowed } from '../../../src/exports';
import { exportReceipts } from '../../../src/redux/thunks/exports';
import { receiveRecords } from '../../../src/redux/thunks/records';
import { setUpPhone } from '../store/setUpPhone';

describe('the row limit', () => {
  it('allows an XLSX file of 50,000 rows', () => {
    expect(() => assertRowCountIsAllowed('xlsx', 50_000)).not.toThrow();
  });

  it('refuses an XLSX file of 50,001 rows', () => {
    expect(() => assertRowCountIsAllowed('xlsx', 50_001)).toThrow(
      'rowCount=50001 exceeds the XLSX limit of 50000',
    );
  });

  it.each(['csv', 'xml', 'json'])('does not apply to %s', (format) => {
    expect(() => assertRowCountIsAllowed(format, 180_000)).not.toThrow();
  });

  it('refuses 251 receipts of 200 bins before it loads any', async () => {
    const { controls, store } = await setUpPhone();
    const weighings = Array(200).fill({});
    const receipts = Array.from({ length: 251 }, () => buildReceipt({ weighings }));
    await store.dispatch(receiveRecords({ receipts }));
    controls.failRead();

    const result = store.dispatch(
      exportReceipts({ format: 'xlsx', range: { from: '2026-11-01', to: '2026-11-30' } }),
    );

    await expect(result).rejects.toMatchObject({ code: 'export_too_many_rows' });
  });
});
