import { networkChanged } from '../../../src/redux/slices/connection';
import { createScenario } from '../../support/createScenario.mjs';
import { openSignedInStore, weighAndIssue } from '../../support/storeDriver';

/**
 * A signed-in operator's store, at a company with one producer.
 * @returns {Promise<object>} The scenario, with `store` and `producer`.
 */
export const setUpPhone = async () => {
  const scenario = createScenario();
  const producer = scenario.api.addProducer({ name: 'Nikos Papadakis' });
  return {
    ...scenario,
    producer,
    store: await openSignedInStore(scenario.adapters, scenario.operator),
  };
};

/**
 * Issues a receipt without a signal, so that its photos are still to be uploaded.
 * @param {{store: object, producer: {id: string}}} phone
 * @param {number[]} [grossWeightsKg]
 * @returns {Promise<string>} The receipt's id.
 */
export const issueOffline = async ({ store, producer }, grossWeightsKg) => {
  store.dispatch(networkChanged(false));
  const receiptId = await weighAndIssue(store, producer.id, grossWeightsKg);
  store.dispatch(networkChanged(true));
  return receiptId;
};
