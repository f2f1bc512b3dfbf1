import { createTranslate } from '../../../src/translations/translate';

describe('createTranslate', () => {
  it.each([
    [0, '0 παραλαβές'],
    [1, '1 παραλαβή'],
    [3000, '3.000 παραλαβές'],
  ])('writes a count of %d as "%s"', (count, expectedText) => {
    expect(createTranslate('el')('common.receiptCount', { count })).toBe(expectedText);
  });

  it.each(['$&', '$1', '%{total}', '{{name}}', '_#$#_'])('keeps the value %s as text', (value) => {
    const text = createTranslate('en')('common.step', { number: value, total: 3, name: 'Product' });

    expect(text).toBe(`Step ${value} of 3: Product`);
  });

  it('names a placeholder that has no value', () => {
    expect(createTranslate('en')('common.binNumber')).toBe('Bin [missing "%{number}" value]');
  });
});
