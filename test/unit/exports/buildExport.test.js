import { buildReceipt, correctReceipt, voidReceipt } from '@kantari/core/test/builders';
import { EXPORT_FORMATS } from '../../../src/exports';
import { exportReceipts, roundTripReceipts } from './exportFiles';

const buildReceipts = (count) =>
  Array.from({ length: count }, (_, index) => buildReceipt({ number: index + 1 }));

describe.each(EXPORT_FORMATS)('the %s export', (format) => {
  it('has one row for each weighing', async () => {
    const receipts = [
      buildReceipt({ number: 1, weighings: [{ grossKg: 520 }, { grossKg: 518.7 }] }),
      buildReceipt({ number: 2, snapshot: { producer: { vat: '012345670' } } }),
    ];

    expect(await roundTripReceipts(format, receipts)).toMatchObject([
      { receiptNumber: 'R-2026-0001', bin: 1, producerVat: '123456783', netKg: 500 },
      { receiptNumber: 'R-2026-0001', bin: 2, producerVat: '123456783', netKg: 498.7 },
      { receiptNumber: 'R-2026-0002', bin: 1, producerVat: '012345670', netKg: 500 },
    ]);
  });

  it('has the weights of the latest revision', async () => {
    const rows = await roundTripReceipts(format, [correctReceipt(buildReceipt())]);

    expect(rows).toMatchObject([{ revision: 2, grossKg: 500, tareKg: 20, netKg: 480 }]);
  });

  it("keeps a void receipt's rows, marked and at 0 kg", async () => {
    const receipt = voidReceipt(buildReceipt({ weighings: [{}, {}] }));

    expect(await roundTripReceipts(format, [receipt])).toMatchObject([
      { bin: 1, status: 'void', grossKg: 0, tareKg: 0, netKg: 0 },
      { bin: 2, status: 'void', grossKg: 0, tareKg: 0, netKg: 0 },
    ]);
  });

  it('uses the provisional number of a receipt that is not uploaded', async () => {
    const rows = await roundTripReceipts(format, [buildReceipt({ number: null })]);

    expect(rows).toMatchObject([{ receiptNumber: 'K7Q-2026-0001' }]);
  });

  it('dates a receipt issued at 2026-10-31T22:30Z in November', async () => {
    const receipt = buildReceipt({ issuedAt: '2026-10-31T22:30:00Z' });

    expect(await roundTripReceipts(format, [receipt])).toMatchObject([{ date: '2026-11-01' }]);
  });

  it('is a readable file without receipts', async () => {
    expect(await roundTripReceipts(format, [])).toEqual([]);
  });

  it('has each receipt of several batches once', async () => {
    const rows = await roundTripReceipts(format, buildReceipts(120));

    expect(rows).toHaveLength(120);
    expect(new Set(rows.map(({ receiptNumber }) => receiptNumber)).size).toBe(120);
  });
});

describe('buildExport', () => {
  it.each([
    ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ['csv', 'text/csv'],
    ['xml', 'application/xml'],
    ['json', 'application/json'],
  ])('names the %s file and its media type', async (format, mimeType) => {
    expect(await exportReceipts(format, [])).toMatchObject({
      fileName: `kantari_2026-11-01_2026-11-30.${format}`,
      mimeType,
    });
  });

  it('keeps the order of receiptIds when loadReceipts returns another', async () => {
    const [first, second] = buildReceipts(2);

    const rows = await roundTripReceipts('json', [first, second], {
      loadReceipts: async () => [second, first],
    });

    expect(rows.map(({ receiptNumber }) => receiptNumber)).toEqual(['R-2026-0001', 'R-2026-0002']);
  });

  it('reports progress after each batch and at the end', async () => {
    const onProgress = jest.fn();

    await exportReceipts('csv', buildReceipts(100), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.475], [0.95], [1]]);
  });

  it('lets timers run between batches', async () => {
    const events = [];
    const onProgress = () => {
      events.push('progress');
      setTimeout(() => events.push('timer'), 0);
    };

    await exportReceipts('csv', buildReceipts(100), { onProgress });

    expect(events).toEqual(['progress', 'timer', 'progress', 'timer', 'progress']);
  });

  it('rejects when a receipt cannot be loaded', async () => {
    await expect(exportReceipts('csv', [], { receiptIds: ['absent'] })).rejects.toThrow(
      'loadReceipts returned no receipt with id=absent',
    );
  });

  it('rejects an unknown format', async () => {
    await expect(exportReceipts('pdf', [])).rejects.toThrow(
      'format must be one of xlsx, csv, xml, json, received pdf',
    );
  });
});
