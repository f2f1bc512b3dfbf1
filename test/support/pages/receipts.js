import { screen } from '@testing-library/react-native';

import { createScenario } from '../createScenario.mjs';
import { advanceTimers, fillField, pressControl, renderSignedInApp } from '../renderApp';
import { fillFields } from './office';

const RECEIPT_NUMBER_PATTERN = /\w+-\d{4}-\d{4}/;

/**
 * @param {string} name
 * @returns {Promise<void>}
 */
export const openTab = (name) => pressControl(new RegExp(`^${name}`), 'tab');

/** @returns {string[]} The numbers of the receipts on the screen, from the top. */
export const listReceiptNumbers = () =>
  screen
    .queryAllByText(RECEIPT_NUMBER_PATTERN)
    .map(({ props }) => props.children.match(RECEIPT_NUMBER_PATTERN)[0]);

/**
 * @param {string} [receiptNumber]
 * @returns {Promise<void>}
 */
export const openReceipt = async (receiptNumber = 'R-2026-0001') => {
  await openTab('History');
  await pressControl(new RegExp(receiptNumber));
};

/**
 * Seeds R-2026-0001, by default one bin of 520 kg gross and 500 kg net from Sofia Vlachou.
 * @param {object} [options] Those of the fake API's `addReceipt`, and the producer's `email`.
 * @returns {object} The scenario, with `producer` and `receipt`.
 */
export const createReceiptScenario = ({ email = 'sofia@example.com', ...receiptOptions } = {}) => {
  const scenario = createScenario();
  const producer = scenario.api.addProducer({ name: 'Sofia Vlachou', email });
  const receipt = scenario.api.addReceipt({
    producer,
    weighings: [{ grossKg: 520 }],
    ...receiptOptions,
  });
  return { ...scenario, producer, receipt };
};

/**
 * Renders the app for the operator, on the receipt of `createReceiptScenario`.
 * @param {object} [options]
 * @returns {Promise<object>} The scenario.
 */
export const renderReceipt = async (options) => {
  const scenario = createReceiptScenario(options);
  await renderSignedInApp(scenario);
  await openReceipt();
  return scenario;
};

/**
 * @param {Record<string, string>} textsByLabel
 * @returns {Promise<void>}
 */
export const saveCorrection = async (textsByLabel) => {
  await fillFields(textsByLabel);
  await pressControl('Save');
};

/**
 * @param {string} reason
 * @returns {Promise<void>}
 */
export const voidOpenReceipt = async (reason) => {
  await pressControl('More actions');
  await pressControl(/Void receipt/);
  await fillField('Reason', reason);
  await pressControl('Void receipt');
};

/** @returns {Promise<void>} Resolves after the periodic sync. */
export const waitForNextSync = async () => {
  await advanceTimers(120_000);
  await advanceTimers();
};

/**
 * @param {{controls: object}} scenario
 * @param {string} [buttonName]
 * @returns {Promise<{fileName: string, mimeType: string, bytes: Uint8Array}>} The shared file.
 */
export const sharePdf = async ({ controls }, buttonName = 'Share') => {
  const fileCount = controls.listSharedFiles().length;
  await pressControl(buttonName);
  return controls.listSharedFiles()[fileCount];
};
