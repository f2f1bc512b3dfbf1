import {
  DOCUMENT_TYPES,
  LABELS,
  LANGUAGES,
  RECEIPT_STATUSES,
  TRANSPORTERS,
  VAT_STATUSES,
} from '../src/index.js';
import { WORDING } from '../src/pdf/wording.js';

describe.each(LANGUAGES)('LABELS.%s', (language) => {
  it.each([
    ['documentType', DOCUMENT_TYPES],
    ['transporter', TRANSPORTERS],
    ['vatStatus', VAT_STATUSES],
    ['status', [...RECEIPT_STATUSES, 'void']],
  ])('has a label for each %s', (enumName, values) => {
    expect(new Set(Object.keys(LABELS[language][enumName]))).toEqual(new Set(values));
  });
});

describe("the PDF's wording", () => {
  it('has the same keys in both languages', () => {
    expect(Object.keys(WORDING.el)).toEqual(Object.keys(WORDING.en));
  });
});
