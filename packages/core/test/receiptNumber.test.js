import { formatReceiptNumber, getReceiptNumber, parseReceiptNumber } from '../src/index.js';

describe('formatReceiptNumber', () => {
  it.each([
    [143, 'K7Q-2027-0143'],
    [30_000, 'K7Q-2027-30000'],
  ])('writes %d as %s', (number, expectedText) => {
    expect(formatReceiptNumber({ prefix: 'K7Q', year: 2027, number })).toBe(expectedText);
  });
});

describe('parseReceiptNumber', () => {
  it('returns the prefix, year and number', () => {
    expect(parseReceiptNumber('K7Q-2027-0143')).toEqual({ prefix: 'K7Q', year: 2027, number: 143 });
  });
});

describe('getReceiptNumber', () => {
  const receipt = { year: 2027, provisionalNumber: 'K7Q-2027-0141' };

  it('returns the final number once it is assigned', () => {
    expect(getReceiptNumber({ ...receipt, number: 143 })).toBe('R-2027-0143');
  });

  it('returns the provisional number until then', () => {
    expect(getReceiptNumber({ ...receipt, number: null })).toBe('K7Q-2027-0141');
  });
});
