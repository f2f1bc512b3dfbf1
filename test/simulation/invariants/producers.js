import assert from 'node:assert/strict';

import { EDITABLE_FIELDS, VAT_NUMBERS } from '../commands/producers';
import { listPossibleValues } from '../model';

/** @import { Producer } from '@kantari/core' */

/**
 * @param {Producer[]} producers
 * @param {string} vat
 * @returns {Producer[]} The rows with this VAT number that are neither deleted nor an alias.
 */
export const filterListedProducers = (producers, vat) =>
  producers.filter((producer) => producer.vat === vat && !producer.deleted && !producer.aliasOfId);

/**
 * Checks that no producer is listed twice, and that no phone's last change was lost.
 * @param {Producer[]} producers
 * @param {import('../model').ProducerChange[]} changes
 */
export const checkProducers = (producers, changes) => {
  for (const vat of VAT_NUMBERS) {
    const listValues = (field) =>
      listPossibleValues(changes.filter((change) => change.vat === vat && change.field === field));

    const listedCount = filterListedProducers(producers, vat).length;
    const listedValues = listValues('isListed');
    const minCount = listedValues.length > 0 && listedValues.every(Boolean) ? 1 : 0;
    assert(
      listedCount >= minCount && listedCount <= 1,
      `vat=${vat} is listed ${listedCount} times`,
    );

    for (const field of EDITABLE_FIELDS) {
      const values = listValues(field);
      assert(
        values.length === 0 || producers.some((producer) => values.includes(producer[field])),
        `The last edit of field=${field} of vat=${vat} was lost; expected one of ${values}`,
      );
    }
  }
};
