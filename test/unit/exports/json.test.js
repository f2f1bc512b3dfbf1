import { buildReceipt, voidReceipt } from '@kantari/core/test/builders';
import { DETAILED_RECEIPT } from './detailedReceipt';
import { exportText } from './exportFiles';

const exportJson = async (receipts, overrides) =>
  JSON.parse(await exportText('json', receipts, overrides));

describe('the JSON export', () => {
  it('has English keys and enum values in any language', async () => {
    const { weighings } = await exportJson([DETAILED_RECEIPT], { language: 'el' });

    expect(weighings).toEqual([
      {
        receiptNumber: 'R-2026-0143',
        provisionalNumber: 'K7Q-2026-0141',
        revision: 2,
        status: 'sent',
        date: '2026-11-16',
        time: '10:42:00',
        lastChangedAt: '2026-11-16T11:13:00+02:00',
        producerName: 'Αφοί "Ελιά"; Ο.Ε.',
        producerVat: '012345670',
        producerTaxOffice: 'Kalamata',
        producerAddress: 'Avia, Messinia',
        producerEmail: 'nikos@example.com',
        producerPhone: '+306971234567',
        producerPlate: 'KMH-1234',
        producerVatStatus: 'regular',
        producerAccountingCode: '0050.01',
        productName: 'Olives',
        productAccountingCode: '24.01',
        size: 'Ungraded',
        bin: 1,
        grossKg: 547.1,
        crates: 12,
        crateWeightKg: 1.8,
        containerTareKg: 25,
        tareKg: 46.6,
        netKg: 500.5,
        transporter: 'third',
        transportPlate: 'NAX-7001',
        documentType: 'purchase_regular_with_delivery',
        operatorName: 'Maria Lekka',
        note: 'A & <B>',
      },
    ]);
  });

  it('has a summary whose total is exact and leaves out void receipts', async () => {
    const receipts = [
      buildReceipt({ weighings: [{ grossKg: 20.1 }] }),
      buildReceipt({ weighings: [{ grossKg: 20.2 }] }),
      voidReceipt(buildReceipt()),
    ];

    expect((await exportJson(receipts)).summary).toEqual({
      companyName: 'Messinia Olive Mill',
      companyVat: '147258367',
      timeZone: 'Europe/Athens',
      from: '2026-11-01',
      to: '2026-11-30',
      rowCount: 3,
      netTotalKg: 0.3,
    });
  });

  it('has null for an empty field', async () => {
    const receipt = buildReceipt({ snapshot: { size: null, producer: { address: '' } } });

    const { weighings } = await exportJson([receipt]);

    expect(weighings).toMatchObject([{ size: null, producerAddress: null, note: null }]);
  });

  it('gives the time of issue as the last change of an uncorrected receipt', async () => {
    const { weighings } = await exportJson([buildReceipt({ issuedAt: '2026-07-01T05:00:00Z' })]);

    expect(weighings[0].lastChangedAt).toBe('2026-07-01T08:00:00+03:00');
  });
});
