import { read, utils } from 'xlsx';

import { buildImportTemplate } from '../../../src/screens/admin/producerImport/template';
import { createTranslate } from '../../../src/translations/translate';

const readTemplateSheet = (language) => {
  const { content } = buildImportTemplate(createTranslate(language));
  return Object.values(read(content, { cellNF: true }).Sheets)[0];
};

describe('buildImportTemplate', () => {
  it('writes the headers in the given language', () => {
    const [headers] = utils.sheet_to_json(readTemplateSheet('el'), { header: 1 });

    expect(headers).toEqual([
      'Ονοματεπώνυμο ή επωνυμία',
      'ΑΦΜ',
      'Καθεστώς ΦΠΑ (Ειδικό / Κανονικό)',
      'ΔΟΥ',
      'Διεύθυνση',
      'Email',
      'Τηλέφωνο',
      'Αρ. κυκλοφορίας',
      'Κωδικός λογιστηρίου',
    ]);
  });

  it.each([
    ['B', 'VAT number'],
    ['G', 'Phone'],
  ])('formats column %s, %s, as text', (column, expectedHeader) => {
    const sheet = readTemplateSheet('en');

    expect(sheet[`${column}1`].v).toBe(expectedHeader);
    expect([sheet[`${column}2`].z, sheet[`${column}2001`].z]).toEqual(['@', '@']);
  });
});
