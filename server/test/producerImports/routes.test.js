import { importReportSchema, LIMITS, producerFieldsSchema } from '@kantari/core';

import { getBody, getOutcome } from '../support/apiClient.js';
import { createVat } from '../support/fixtures.js';
import { setUpHarness } from '../support/harness.js';
import {
  buildProducers,
  ENGLISH_HEADER,
  GREEK_HEADER,
  writeCsv,
  writeXlsx,
  writeXlsxWithRowsXml,
} from './files.js';

const harness = setUpHarness();
let admin;

const uploadFile = (suffix, bytes, client = admin) =>
  client.post(`/admin/producer-imports${suffix}`).attach('file', bytes, 'Παραγωγοί');

const saveFile = (bytes, client) => getBody(uploadFile('', bytes, client), importReportSchema);

const writeRows = (...rows) => writeCsv([['Name', 'VAT number', 'VAT status', 'Email'], ...rows]);

const listProducers = async (client = admin) =>
  (await client.getSyncPages()).flatMap(({ producers }) => producers);

const findProducers = async (vat) =>
  (await listProducers()).filter((producer) => producer.vat === vat);

const indexByVat = (producers) =>
  Object.fromEntries(
    producers.map((producer) => [producer.vat, producerFieldsSchema.parse(producer)]),
  );

beforeAll(async () => {
  ({ admin } = await harness.createCompany());
});

describe('a saved workbook of 900 producers', () => {
  const producers = buildProducers(900);
  const dataRows = producers.map(Object.values);
  let importingAdmin;

  beforeAll(async () => {
    ({ admin: importingAdmin } = await harness.createCompany());
    await saveFile(writeXlsx([GREEK_HEADER, ...dataRows]), importingAdmin);
  });

  it('reaches the phones through sync', async () => {
    expect(indexByVat(await listProducers(importingAdmin))).toEqual(indexByVat(producers));
  });

  it('completes the setup step', async () => {
    const { company } = (await importingAdmin.getSyncPages()).findLast((page) => page.company);

    expect(company.completedSetupSteps).toEqual(['import_producers']);
  });

  it('is left unchanged by a second import', async () => {
    const { cursor } = (await importingAdmin.getSyncPages()).at(-1);

    const report = await saveFile(writeCsv([ENGLISH_HEADER, ...dataRows]), importingAdmin);

    expect(report).toMatchObject({ newRows: [], changedRows: [], unchangedCount: 900 });
    expect((await importingAdmin.getSyncPage(cursor)).producers).toEqual([]);
  });

  it("is not matched by another company's import", async () => {
    const report = await getBody(uploadFile('/preview', writeCsv([ENGLISH_HEADER, dataRows[0]])));

    expect(report.newRows).toHaveLength(1);
  });
});

describe('POST /admin/producer-imports/preview', () => {
  it('saves nothing', async () => {
    const vat = createVat();

    await getBody(uploadFile('/preview', writeRows(['Eleni', vat, 'special'])));

    expect(await findProducers(vat)).toEqual([]);
  });

  it.each([
    ['an empty file', '422 import_empty', Buffer.alloc(0)],
    ['Windows-1253 text', '422 import_not_utf8', Buffer.from([0xc1, 0xd6, 0xcc])],
    ['a file above 5 MB', '413 import_too_large', Buffer.alloc(LIMITS.maxImportBytes + 1)],
  ])('answers %s with %s', async (_, expectedOutcome, bytes) => {
    expect(await getOutcome(uploadFile('/preview', bytes))).toBe(expectedOutcome);
  });

  it('refuses a workbook with a value in cell XFD1048576 without crashing the server', async () => {
    const bytes = writeXlsxWithRowsXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

    expect(await getOutcome(uploadFile('/preview', bytes))).toBe('413 import_too_large');
    expect(await getOutcome(admin.get('/health'))).toBe('200');
  });
});

describe('POST /admin/producer-imports', () => {
  it('saves the valid rows and reports the others', async () => {
    const vat = createVat();

    const report = await saveFile(
      writeRows(['Nikos', '123456789', 'special'], ['Eleni', vat, 'special']),
    );

    expect(report.rejectedRows).toMatchObject([{ rowNumber: 2, errorCode: 'vatCheckDigit' }]);
    expect(await findProducers(vat)).toMatchObject([{ name: 'Eleni' }]);
  });

  it('saves no row until the missing VAT status is answered', async () => {
    const vat = createVat();
    const bytes = writeRows(['Eleni', vat, 'special'], ['Nikos', createVat()]);

    expect(await getOutcome(uploadFile('', bytes))).toBe('422 import_vat_status_required');
    expect(await findProducers(vat)).toEqual([]);
  });

  it('gives missingVatStatus to a new producer without a status', async () => {
    const vat = createVat();

    await getBody(uploadFile('?missingVatStatus=regular', writeRows(['Eleni', vat])));

    expect(await findProducers(vat)).toMatchObject([{ vatStatus: 'regular' }]);
  });

  it('updates a producer and erases nothing for an empty cell', async () => {
    const { id, vat } = await admin.addProducer({ email: 'kept@example.com' });

    await saveFile(writeRows(['Renamed', vat, '', '']));

    expect(await findProducers(vat)).toMatchObject([
      { id, name: 'Renamed', email: 'kept@example.com' },
    ]);
  });

  it('leaves an archived producer archived', async () => {
    const { id, vat } = await admin.addProducer();
    await admin.changeProducer('update', id, { archived: true });

    await saveFile(writeRows(['Renamed', vat]));

    expect(await findProducers(vat)).toMatchObject([{ name: 'Renamed', archived: true }]);
  });

  it("adds a new producer for a deleted producer's VAT number", async () => {
    const { id, vat } = await admin.addProducer();
    await admin.changeProducer('delete', id);

    await saveFile(writeRows(['Again', vat, 'special']));

    expect(await findProducers(vat)).toMatchObject([
      { deleted: true },
      { name: 'Again', deleted: false },
    ]);
  });

  it('adds a producer once when the same file is sent twice at a time', async () => {
    const vat = createVat();
    const bytes = writeRows(['Eleni', vat, 'special']);

    await Promise.all([saveFile(bytes), saveFile(bytes)]);

    expect(await findProducers(vat)).toHaveLength(1);
  });

  it('stores SQL and formula characters as text', async () => {
    const vat = createVat();
    const name = "=1+1'); -- $1 :name ? \\";

    await saveFile(writeRows([name, vat, 'special']));

    expect(await findProducers(vat)).toMatchObject([{ name }]);
  });
});
