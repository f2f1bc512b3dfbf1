import { buildReceipt } from '@kantari/core/test/builders';

import { toReceiptRow } from '../../../src/redux/receiptRows';
import { filterDays } from '../../../src/redux/selectors/receipts';

const rows = [
  { number: 27, provisionalNumber: 'K7Q-2027-0026' },
  { number: 143, provisionalNumber: 'K7Q-2027-0141' },
  { number: 280, provisionalNumber: 'M2X-2027-0279' },
].map((numbers) => toReceiptRow(buildReceipt({ ...numbers, year: 2027 })));

const findNumbers = (query) =>
  filterDays([{ day: '2027-01-10', rows }], { query })
    .flatMap((day) => day.rows)
    .map(({ number }) => number);

describe('a search by number', () => {
  it.each([
    ['matches "27" in the last part of either number, not in the year', '27', [27, 280]],
    ['matches nothing for the year alone', '2027', []],
    ['ignores a digit of the device prefix', '7', [27, 280]],
    ['accepts leading zeros', '0143', [143]],
    ['accepts the year and the number without a hyphen', '20270143', [143]],
    ['matches a device prefix', 'm2x', [280]],
  ])('%s', (_, query, expectedNumbers) => {
    expect(findNumbers(query)).toEqual(expectedNumbers);
  });
});
