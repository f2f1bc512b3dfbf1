import { randomUUID } from 'node:crypto';

import { rejectRow } from './parser/parseRow.js';

/** @import { ImportReport, Producer, ProducerFields } from '@kantari/core' */

const EMPTY_FIELDS = {
  taxOffice: '',
  address: '',
  email: null,
  phone: null,
  plate: null,
  accountingCode: null,
};

const listChanges = (producer, fields) =>
  Object.entries(fields)
    .filter(([field, newValue]) => newValue !== producer[field])
    .map(([field, newValue]) => ({ field, oldValue: producer[field] || null, newValue }));

/**
 * Matches the rows to producers by VAT number.
 * @param {import('./parser/parseProducerFile.js').ParsedFile} parsedFile
 * @param {Producer[]} existingProducers
 * @param {'special' | 'regular'} [missingVatStatus] For new producers whose row has no VAT status.
 * @returns {{report: ImportReport, producers: (ProducerFields & {id: string})[]}} `producers` are
 *   the new and the changed ones.
 */
export const planImport = (parsedFile, existingProducers, missingVatStatus) => {
  const producersByVat = new Map(existingProducers.map((producer) => [producer.vat, producer]));
  const producers = [];
  const report = {
    newRows: [],
    changedRows: [],
    rejectedRows: [...parsedFile.rejectedRows],
    unchangedCount: 0,
    missingVatStatusCount: 0,
    ignoredColumns: parsedFile.ignoredColumns,
  };

  for (const row of parsedFile.rows) {
    const { rowNumber, fields, isVatPadded } = row;
    const producer = producersByVat.get(fields.vat);
    const summary = {
      rowNumber,
      name: fields.name ?? producer?.name,
      vat: fields.vat,
      isVatPadded,
    };
    const changes = producer ? listChanges(producer, fields) : [];
    if (changes.length > 0) {
      report.changedRows.push({ ...summary, changes });
      producers.push({ ...producer, ...fields });
    } else if (producer) {
      report.unchangedCount += 1;
    } else if (fields.name) {
      report.newRows.push(summary);
      if (!fields.vatStatus) report.missingVatStatusCount += 1;
      producers.push({ id: randomUUID(), ...EMPTY_FIELDS, vatStatus: missingVatStatus, ...fields });
    } else {
      report.rejectedRows.push(rejectRow(row, 'name', { errorCode: 'required' }));
    }
  }

  report.rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { report, producers };
};
