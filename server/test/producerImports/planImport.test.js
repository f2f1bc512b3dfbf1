import { planImport } from '../../src/producerImports/planImport.js';
import { parseLines } from './files.js';

const HEADER = 'Name;VAT number;Address;Email;VAT status';

const ELENI = {
  id: '5b1f6f0e-3c1d-4f6a-9a55-0d6c1f1d7a10',
  name: 'Eleni',
  vat: '012345670',
  address: '',
  email: 'eleni@example.com',
  vatStatus: 'regular',
};

const planLines = async (lines, missingVatStatus) =>
  planImport(await parseLines(HEADER, ...lines), [ELENI], missingVatStatus);

describe('planImport', () => {
  it('lists the old and new value of each changed field', async () => {
    const { report } = await planLines(['Eleni;12345670;Athinon 1;NEW@example.com;regular']);

    expect(report.changedRows).toEqual([
      {
        rowNumber: 2,
        name: 'Eleni',
        vat: '012345670',
        isVatPadded: true,
        changes: [
          { field: 'address', oldValue: null, newValue: 'Athinon 1' },
          { field: 'email', oldValue: 'eleni@example.com', newValue: 'new@example.com' },
        ],
      },
    ]);
  });

  it('keeps the fields whose cells are empty', async () => {
    const { producers } = await planLines([';012345670;Athinon 1;;']);

    expect(producers).toEqual([{ ...ELENI, address: 'Athinon 1' }]);
  });

  it('saves nothing for a row that equals its producer', async () => {
    const plan = await planLines(['Eleni;EL012345670;;Eleni@Example.com;Κανονικό']);

    expect(plan).toMatchObject({ producers: [], report: { unchangedCount: 1 } });
  });

  it('counts a missing VAT status only for new producers', async () => {
    const { report } = await planLines(['Eleni;012345670;;;', 'Nikos;123456783;;;']);

    expect(report.missingVatStatusCount).toBe(1);
  });

  it('applies missingVatStatus only to new producers without a status', async () => {
    const lines = [
      'Eleni;012345670;Athinon 1;;',
      'Nikos;123456783;;;',
      'Maria;147258367;;;regular',
    ];

    const { producers } = await planLines(lines, 'special');

    expect(producers.map(({ vatStatus }) => vatStatus)).toEqual(['regular', 'special', 'regular']);
  });

  it('rejects a new producer without a name', async () => {
    const { report } = await planLines([';123456783;;;special']);

    expect(report.rejectedRows).toMatchObject([{ field: 'name', errorCode: 'required' }]);
  });

  it('lists rejected rows in the order of the file', async () => {
    const { report } = await planLines([';123456783;;;', 'Nikos;1;;;']);

    expect(report.rejectedRows.map(({ rowNumber }) => rowNumber)).toEqual([2, 3]);
  });
});
