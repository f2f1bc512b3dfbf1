import { nameSchema } from '@kantari/core';
import fc from 'fast-check';

import { buildReceipt, voidReceipt } from '@kantari/core/test/builders';
import { EXPORT_FORMATS } from '../../../src/exports';
import { roundTripReceipts } from './exportFiles';

const SYNTAX_FRAGMENTS = ['"', "'", ',', ';', '\n', '\t', '\\', '=', '+', '<', '&', '&amp;', ']]>'];

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: 'grapheme' })))
  .map((fragments) => fragments.join('').trim())
  .filter((text) => nameSchema.safeParse(text).success);

const createKgArbitrary = (min, max) => fc.integer({ min, max }).map((grams) => grams / 1000);

const weighingArbitrary = fc.record({
  grossKg: createKgArbitrary(200_000, 5_000_000),
  crates: fc.nat(40),
  crateWeightKg: createKgArbitrary(0, 3000),
  containerTareKg: createKgArbitrary(0, 60_000),
});

const receiptArbitrary = fc
  .record({
    name: textArbitrary,
    note: textArbitrary,
    weighings: fc.array(weighingArbitrary, { minLength: 1, maxLength: 4 }),
    isVoid: fc.boolean(),
  })
  .map(({ name, note, weighings, isVoid }) => {
    const receipt = buildReceipt({ note, weighings, snapshot: { producer: { name } } });
    return isVoid ? voidReceipt(receipt) : receipt;
  });

const getExpectedRows = (format, { snapshot, note, weighings, isVoid }) => {
  const getExpectedText = (text) => (format === 'csv' ? text.replace(/^[=+\-@]/, "'$&") : text);
  return weighings.map(({ grossKg, tareKg, netKg }) => ({
    producerName: getExpectedText(snapshot.producer.name),
    note: getExpectedText(note),
    ...(isVoid ? { grossKg: 0, tareKg: 0, netKg: 0 } : { grossKg, tareKg, netKg }),
  }));
};

it.each(EXPORT_FORMATS)('reads any valid text and weight back from %s', async (format) => {
  await fc.assert(
    fc.asyncProperty(fc.array(receiptArbitrary, { maxLength: 5 }), async (receipts) => {
      expect(await roundTripReceipts(format, receipts)).toMatchObject(
        receipts.flatMap((receipt) => getExpectedRows(format, receipt)),
      );
    }),
    { seed: 20261116, numRuns: 50 },
  );
});
