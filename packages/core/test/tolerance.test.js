import { getDeviation, getReceiptDeviation, getToleranceBand } from '../src/index.js';
import { buildReceipt, voidReceipt } from './builders.js';

describe('getToleranceBand', () => {
  it.each([
    ['green', 'an excess equal to the tolerance', 422.3],
    ['green', 'a shortfall equal to the tolerance', 397.7],
    ['amber', 'one gram over the tolerance', 422.301],
    ['amber', 'twice the tolerance', 434.6],
    ['red', 'one gram over twice the tolerance', 434.601],
    ['red', 'a large shortfall', 41],
  ])('returns %s for %s', (expectedBand, _, actualKg) => {
    expect(getToleranceBand({ expectedKg: 410, actualKg, tolerancePct: 3 })).toBe(expectedBand);
  });

  it('is exact at a fractional tolerance', () => {
    expect(getToleranceBand({ expectedKg: 1000, actualKg: 1011, tolerancePct: 1.1 })).toBe('green');
  });

  it('returns red for any deviation at a tolerance of zero', () => {
    expect(getToleranceBand({ expectedKg: 500, actualKg: 500.001, tolerancePct: 0 })).toBe('red');
  });

  it('returns null without an expected weight', () => {
    expect(getToleranceBand({ expectedKg: null, actualKg: 500, tolerancePct: 3 })).toBeNull();
  });
});

describe('getDeviation', () => {
  it.each([
    ['an excess', 1050, { band: 'amber', kg: 50, pct: 5 }],
    ['a shortfall', 881.7, { band: 'red', kg: -118.3, pct: 11.8 }],
    ['an excess just over the tolerance', 1030.4, { band: 'amber', kg: 30.4, pct: 3.1 }],
    ['a shortfall just over twice the tolerance', 939.9, { band: 'red', kg: -60.1, pct: 6.1 }],
  ])('describes %s', (_, actualKg, expectedDeviation) => {
    expect(getDeviation({ expectedKg: 1000, actualKg, tolerancePct: 3 })).toEqual(
      expectedDeviation,
    );
  });
});

describe('getReceiptDeviation', () => {
  it("uses the snapshot's tolerance", () => {
    const receipt = buildReceipt({ expectedKg: 400, snapshot: { tolerancePct: 25 } });

    expect(getReceiptDeviation(receipt)).toEqual({ band: 'green', kg: 100, pct: 25 });
  });

  it('returns null without an expected weight', () => {
    expect(getReceiptDeviation(buildReceipt())).toBeNull();
  });

  it('returns null for a void receipt', () => {
    expect(getReceiptDeviation(voidReceipt(buildReceipt({ expectedKg: 500 })))).toBeNull();
  });
});
