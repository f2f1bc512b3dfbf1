import { getDocumentType } from '../src/index.js';

describe('getDocumentType', () => {
  it.each([
    ['special', 'producer', 'purchase_special'],
    ['special', 'buyer', 'purchase_special'],
    ['special', 'third', 'purchase_special'],
    ['regular', 'producer', 'purchase_regular'],
    ['regular', 'buyer', 'purchase_regular_with_delivery'],
    ['regular', 'third', 'purchase_regular_with_delivery'],
  ])('maps vatStatus %s and transporter %s to %s', (vatStatus, transporter, expectedType) => {
    expect(getDocumentType({ vatStatus, transporter })).toBe(expectedType);
  });
});
