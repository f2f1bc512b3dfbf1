import fc from 'fast-check';

import {
  computeGrossKg,
  computeWeights,
  getWeighingErrorCode,
  isGrossOutlier,
  sumKg,
  sumWeighings,
  toGrams,
  toKg,
} from '../src/index.js';
import { PROPERTY_OPTIONS } from './propertyOptions.js';

const NO_TARE = { crates: 0, crateWeightKg: 0, containerTareKg: 0 };

describe('computeWeights', () => {
  it.each([
    [520, { crates: 10, crateWeightKg: 2 }, { tareKg: 20, netKg: 500 }],
    [520.3, { crates: 12, crateWeightKg: 1.8 }, { tareKg: 21.6, netKg: 498.7 }],
    [520, { crates: 10, crateWeightKg: 2, containerTareKg: 25 }, { tareKg: 45, netKg: 475 }],
    [93.5, { crates: 0, crateWeightKg: 2 }, { tareKg: 0, netKg: 93.5 }],
  ])('turns %d kg gross with %j into exactly %j', (grossKg, tare, expectedWeights) => {
    expect(computeWeights({ ...NO_TARE, ...tare, grossKg })).toEqual(expectedWeights);
  });

  it('is the inverse of computeGrossKg', () => {
    const tareArbitrary = fc.record({
      crates: fc.nat(999),
      crateWeightKg: fc.nat(5000).map(toKg),
      containerTareKg: fc.nat(100_000).map(toKg),
    });

    fc.assert(
      fc.property(fc.nat(5_000_000).map(toKg), tareArbitrary, (netKg, tare) => {
        expect(computeWeights({ ...tare, grossKg: computeGrossKg(netKg, tare) }).netKg).toBe(netKg);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('toGrams', () => {
  it('rounds a product that is not exact in binary', () => {
    expect(toGrams(1.005)).toBe(1005);
  });
});

describe('sumKg', () => {
  it('accumulates no error over 180,000 weights', () => {
    expect(sumKg(Array(180_000).fill(498.7))).toBe(89_766_000);
  });
});

describe('sumWeighings', () => {
  it('adds each weight and the crates', () => {
    const weighings = [
      { grossKg: 1.1, tareKg: 1, netKg: 0.1, crates: 1 },
      { grossKg: 2.2, tareKg: 2, netKg: 0.2, crates: 4 },
    ];

    expect(sumWeighings(weighings)).toEqual({ grossKg: 3.3, tareKg: 3, netKg: 0.3, crates: 5 });
  });
});

describe('getWeighingErrorCode', () => {
  it.each([
    [0.1, null],
    [5000, null],
    [0.099, 'grossOutOfRange'],
    [5000.001, 'grossOutOfRange'],
    [NaN, 'grossOutOfRange'],
  ])('returns for %d kg gross %s', (grossKg, expectedCode) => {
    expect(getWeighingErrorCode({ ...NO_TARE, grossKg })).toBe(expectedCode);
  });

  it('rejects a tare that equals the gross weight', () => {
    const weighing = { grossKg: 2.1, crates: 3, crateWeightKg: 0.7, containerTareKg: 0 };

    expect(getWeighingErrorCode(weighing)).toBe('netNotPositive');
  });
});

describe('isGrossOutlier', () => {
  const otherWeighings = [{ grossKg: 20 }, { grossKg: 52.5 }];

  it('flags exactly five times the heaviest other bin', () => {
    expect(isGrossOutlier(262.5, otherWeighings)).toBe(true);
  });

  it('accepts one gram less', () => {
    expect(isGrossOutlier(262.499, otherWeighings)).toBe(false);
  });

  it('accepts any weight of the first bin', () => {
    expect(isGrossOutlier(5000, [])).toBe(false);
  });
});
