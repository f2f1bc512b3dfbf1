import assert from 'node:assert/strict';

import { applyCorrections, convertToKg } from '../model';
import { assertEqual } from './assertEqual';

/** @import { Receipt } from '@kantari/core' */
/** @import { ModelBin, ModelReceipt } from '../model' */

/**
 * @param {object[]} weighings Of a receipt or a draft.
 * @param {ModelBin[]} bins
 */
export const checkBins = (weighings, bins) => {
  assertEqual(
    'bins',
    weighings.map(({ grossKg, netKg, crates, crateWeightKg, containerTareKg, photoChecksum }) => ({
      grossKg,
      netKg,
      crates,
      crateWeightKg,
      containerTareKg,
      photoChecksum,
    })),
    bins.map((bin) => ({ ...convertToKg(bin), photoChecksum: bin.photoChecksum })),
  );
};

// The server chooses how the phones' corrections interleave. Each phone's own order must hold.
const orderCorrections = ({ corrections }, receipt) => {
  const logged = receipt.corrections.map(({ reason }) =>
    corrections.find((correction) => correction.reason === reason),
  );
  const isExpected = (correction) =>
    correction.outcome === 'succeeded' ||
    (correction.outcome === 'crashed' && logged.includes(correction));

  for (const phone of new Set(corrections.map((correction) => correction.phone))) {
    const listReasons = (entries) =>
      entries.filter((entry) => entry.phone === phone).map(({ reason }) => reason);
    assertEqual('correction log', listReasons(logged), listReasons(corrections.filter(isExpected)));
  }
  return logged;
};

/**
 * Checks the weights, photo checksums and correction log of one receipt.
 * @param {Receipt} receipt
 * @param {ModelReceipt} modelReceipt
 * @returns {number} The net weight that the model expects, in grams.
 */
export const checkReceipt = (receipt, modelReceipt) => {
  const corrections = orderCorrections(modelReceipt, receipt);
  const { bins, isVoid, netGrams, log } = applyCorrections(modelReceipt.bins, corrections);
  checkBins(receipt.weighings, bins);
  assertEqual('netTotalKg', receipt.netTotalKg, netGrams / 1000);
  assertEqual('isVoid', receipt.isVoid, isVoid);
  assertEqual('issuedAt', receipt.issuedAt, modelReceipt.issuedAt);
  assertEqual('revision', receipt.revision, log.length + 1);
  assertEqual(
    'logged weights',
    receipt.corrections.map(({ oldKg, newKg }) => ({ oldKg, newKg })),
    log,
  );
  return netGrams;
};

/**
 * Checks that each year's numbers have no gap or duplicate.
 * @param {Receipt[]} receipts
 */
export const checkNumbers = (receipts) => {
  for (const year of new Set(receipts.map((receipt) => receipt.year))) {
    const numbers = receipts.filter((receipt) => receipt.year === year).map(({ number }) => number);
    assertEqual(
      `numbers of ${year}`,
      numbers.toSorted((a, b) => a - b),
      numbers.map((_, index) => index + 1),
    );
  }
  const provisionalNumbers = receipts.map(({ provisionalNumber }) => provisionalNumber);
  assertEqual('provisional numbers', provisionalNumbers, [...new Set(provisionalNumbers)]);
};

const getExpectedSubject = ({ isVoid, number, revision, year }) => {
  const receiptNumber = `R-${year}-${String(number).padStart(4, '0')}`;
  if (isVoid) return `Void weighing receipt ${receiptNumber}`;
  if (revision === 1) return `Weighing receipt ${receiptNumber}`;
  return `Corrected weighing receipt ${receiptNumber} (Revision ${revision})`;
};

/**
 * Checks that SMTP received the last revision, for an address of the receipt's producer.
 * @param {Receipt} receipt
 * @param {import('../../support/harness/mailbox.mjs').Message[]} emails
 */
export const checkEmail = (receipt, emails) => {
  const subject = getExpectedSubject(receipt);
  const email = emails.findLast((candidate) => candidate.subject.startsWith(subject));
  assert(email, `No email has subject="${subject}"`);
  const total = ` ${receipt.netTotalKg.toLocaleString('en-US')} kg`;
  assert(email.text.includes(total), `The email lacks total="${total}": ${email.text}`);
  assertEqual('recipient', email.recipients[0].split('.')[0], receipt.snapshot.producer.vat);
  assertEqual('attachment', email.attachments[0].contentType, 'application/pdf');
  assertEqual('status', receipt.status, 'sent');
};
