import { buildReceipt, voidReceipt } from '@kantari/core/test/builders';

import { toReceiptRow } from '../../../src/redux/receiptRows';
import { summarizeDays } from '../../../src/redux/selectors/summary';

const buildDay = (day, producerIds) => ({
  day,
  rows: producerIds.map((producerId) => toReceiptRow(buildReceipt({ producerId }))),
});

describe('the producer count', () => {
  const earlierDays = [buildDay('2026-11-15', ['a', 'b']), buildDay('2026-11-14', ['b'])];

  it('is 0 without days', () => {
    expect(summarizeDays([]).producerCount).toBe(0);
  });

  it('counts a producer once, within a day and across days', () => {
    const latestDay = buildDay('2026-11-16', ['a', 'c', 'c']);

    expect(summarizeDays([latestDay, ...earlierDays]).producerCount).toBe(3);
  });

  it("drops when an earlier day's receipt is voided", () => {
    const receipt = buildReceipt({ producerId: 'c' });
    summarizeDays([...earlierDays, { day: '2026-11-13', rows: [toReceiptRow(receipt)] }]);

    const voidDay = { day: '2026-11-13', rows: [toReceiptRow(voidReceipt(receipt))] };

    expect(summarizeDays([...earlierDays, voidDay]).producerCount).toBe(2);
  });
});
