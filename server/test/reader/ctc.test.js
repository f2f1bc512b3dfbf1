import { decodeText, getTextProbability } from '../../src/reading/engine/ctc.js';
import { ALPHABET } from '../../src/reading/engine/modelFormat.js';

const buildOutput = (steps) =>
  Float32Array.from(steps.flatMap((step) => ALPHABET.map((symbol) => Math.log(step[symbol] ?? 0))));

describe('decodeText', () => {
  it('merges a symbol that spans several steps', () => {
    expect(decodeText(buildOutput([{ 5: 1 }, { 5: 1 }, { '.': 1 }, { 2: 1 }]))).toBe('5.2');
  });

  it('keeps equal symbols that a blank separates', () => {
    expect(decodeText(buildOutput([{ 5: 1 }, { '': 1 }, { 5: 1 }]))).toBe('55');
  });
});

describe('getTextProbability', () => {
  it('sums every alignment of the text', () => {
    const output = buildOutput([
      { 7: 0.5, '': 0.5 },
      { 7: 0.5, '': 0.5 },
    ]);

    expect(getTextProbability(output, '7')).toBeCloseTo(0.75);
  });

  it('lowers the probability of the whole number when a point is uncertain', () => {
    const output = buildOutput([{ 2: 1 }, { '.': 0.4, '': 0.6 }, { 5: 1 }]);

    expect(getTextProbability(output, '25')).toBeCloseTo(0.6);
  });

  it('gives a repeated symbol no probability without a blank between', () => {
    expect(getTextProbability(buildOutput([{ 5: 1 }, { 5: 1 }]), '55')).toBe(0);
  });
});
