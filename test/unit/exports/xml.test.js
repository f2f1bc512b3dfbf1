import { readFileSync } from 'node:fs';
import path from 'node:path';

import { RECEIPT_STATUSES, TRANSPORTERS } from '@kantari/core';
import { validateXML } from 'xmllint-wasm';

import { buildCompany, buildReceipt, voidReceipt } from '@kantari/core/test/builders';
import { DETAILED_RECEIPT } from './detailedReceipt';
import { exportText, readXml } from './exportFiles';

const schema = readFileSync(path.join(__dirname, '../../../docs/kantari-export.xsd'), 'utf8');

describe('the XML export', () => {
  const sparseReceipt = buildReceipt({
    number: null,
    transportPlate: null,
    snapshot: { size: null, producer: { taxOffice: '', address: '', email: null, plate: null } },
  });
  const snapshot = { producer: { vatStatus: 'regular' } };

  it.each([
    ['no receipts', []],
    ['every field', [DETAILED_RECEIPT]],
    ['no optional field', [sparseReceipt]],
    ['a void receipt', [voidReceipt(buildReceipt())]],
    ['each status', RECEIPT_STATUSES.map((status) => buildReceipt({ status }))],
    [
      'each transporter',
      TRANSPORTERS.map((transporter) => buildReceipt({ transporter, snapshot })),
    ],
  ])('is valid against the XSD with %s', async (_, receipts) => {
    const content = await exportText('xml', receipts);

    expect(await validateXML({ xml: content, schema })).toMatchObject({ valid: true, errors: [] });
  });

  it('is invalid against the XSD once a weight has a decimal comma', async () => {
    const content = await exportText('xml', [DETAILED_RECEIPT]);
    const xml = content.replace('<netKg>500.5', '<netKg>500,5');

    expect(await validateXML({ xml, schema })).toMatchObject({ valid: false });
  });

  it('has the same keys and values as JSON in any language', async () => {
    const xml = await exportText('xml', [DETAILED_RECEIPT], { language: 'el' });
    const json = await exportText('json', [DETAILED_RECEIPT]);
    const convertNumber = (_, value) => (typeof value === 'number' ? String(value) : value);

    expect(readXml(xml)).toEqual(JSON.parse(json, convertNumber));
  });

  it("escapes markup in the company's name", async () => {
    const company = buildCompany({ name: 'A & <B>' });

    const content = await exportText('xml', [], { company });

    expect(content).toContain('<companyName>A &amp; &lt;B&gt;</companyName>');
  });
});
