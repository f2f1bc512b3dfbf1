import { selectCompany } from '../../../redux/selectors/session';

/** @type {(state: import('../../../redux/rootReducer').RootState) => boolean} */
export const selectAreCrateWeightsConfirmed = (state) =>
  selectCompany(state).completedSetupSteps.includes('crate_weights');

/**
 * @template Weight
 * @param {{crateWeightKg: Weight}[]} sizes
 * @returns {Weight | null} Null when the sizes differ.
 */
export const getCommonCrateWeight = ([{ crateWeightKg }, ...otherSizes]) =>
  otherSizes.every((size) => size.crateWeightKg === crateWeightKg) ? crateWeightKg : null;

/**
 * @param {import('@kantari/core').Product['sizes']} sizes
 * @param {(value: number) => string} formatNumber
 * @returns {string} One weight or a range, without the unit.
 */
export const formatCrateWeights = (sizes, formatNumber) => {
  const weights = sizes.map(({ crateWeightKg }) => crateWeightKg);
  const bounds = new Set([Math.min(...weights), Math.max(...weights)]);
  return [...bounds].map((weight) => formatNumber(weight)).join('–');
};
