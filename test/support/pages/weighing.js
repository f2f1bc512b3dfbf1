import { fireEvent, screen } from '@testing-library/react-native';

import { selectOption } from '../../screens/components/selectOption';
import { createScenario } from '../createScenario.mjs';
import { advanceTimers, fillField, pressControl, renderSignedInApp } from '../renderApp';

/**
 * @param {string} text Digits and a decimal point.
 * @returns {Promise<void>}
 */
export const typeOnKeypad = async (text) => {
  for (const key of text)
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal point' : key));
  await advanceTimers(0);
};

/**
 * @param {'Gross' | 'Crates'} fieldLabel
 * @param {string} text
 * @returns {Promise<void>}
 */
export const typeIntoEntry = async (fieldLabel, text) => {
  fireEvent.press(screen.getByLabelText(fieldLabel));
  await typeOnKeypad(text);
};

/**
 * Goes from Summary to the empty bin list, with Olives from Nikos Papadakis.
 * @param {{producerName?: string, containerTare?: string, transporter?: string, expectedKg?: string, note?: string}} [inputs]
 * @returns {Promise<void>}
 */
export const startWeighing = async ({
  producerName = 'Nikos Papadakis',
  containerTare,
  transporter,
  expectedKg,
  note,
} = {}) => {
  await pressControl('New receipt');
  await pressControl(new RegExp(producerName));
  selectOption('Product', 'Olives');
  await advanceTimers(0);
  if (containerTare) await fillField('Pallet or bin', containerTare);
  await pressControl('Next');
  if (transporter) selectOption('Transported by', transporter);
  if (expectedKg) await fillField('Expected kg', expectedKg);
  if (note) await fillField('Note', note);
  await pressControl('Start weighing');
};

/**
 * @param {{api: object}} scenario
 * @param {{readKg: number | null, confidence?: number}} reading
 * @returns {Promise<void>}
 */
export const photographScale = async ({ api }, reading) => {
  api.queueReading(reading);
  await pressControl(/^(Photo of scale|Add bin)$/);
};

/**
 * Photographs a bin that is read correctly, and confirms it with 10 crates.
 * @param {{api: object}} scenario
 * @param {number} readKg
 * @returns {Promise<void>}
 */
export const weighBin = async (scenario, readKg) => {
  await photographScale(scenario, { readKg });
  await typeIntoEntry('Crates', '10');
  await pressControl('Confirm');
};

/** @returns {Promise<void>} */
export const finishAndIssue = async () => {
  await pressControl('Finish');
  await pressControl('Issue receipt');
};

/**
 * @param {string | RegExp} name
 * @returns {Promise<void>}
 */
export const chooseDraftAction = async (name) => {
  await pressControl('More actions');
  await pressControl(name);
};

/**
 * Signs the operator in, at a company whose one producer is Nikos Papadakis.
 * @param {object} [producerFields]
 * @returns {Promise<object>} The scenario, with `producer`.
 */
export const renderAppWithProducer = async (producerFields) => {
  const scenario = createScenario();
  const producer = scenario.api.addProducer({
    name: 'Nikos Papadakis',
    plate: 'KMH 1234',
    ...producerFields,
  });
  await renderSignedInApp(scenario);
  return { ...scenario, producer };
};

/**
 * Renders the app on the bin list of a new draft.
 * @param {number[]} [grossWeightsKg] Bins of 10 crates of 2 kg.
 * @param {Parameters<typeof startWeighing>[0]} [inputs]
 * @returns {Promise<object>} The scenario.
 */
export const renderDraft = async (grossWeightsKg = [], inputs = {}) => {
  const scenario = await renderAppWithProducer();
  await startWeighing(inputs);
  for (const grossKg of grossWeightsKg) await weighBin(scenario, grossKg);
  return scenario;
};
