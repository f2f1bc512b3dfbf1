import { formatDecimalInput, weighingValuesSchema } from '@kantari/core';

export const CONTAINER_TARE_SCHEMAS = {
  containerTareKg: weighingValuesSchema.shape.containerTareKg.nullable(),
};

/**
 * No pallet is a blank field, because typing 25 in front of a prefilled 0 would give 250.
 * @param {number | null} containerTareKg
 * @param {'en' | 'el'} language
 * @returns {string}
 */
export const formatContainerTareInput = (containerTareKg, language) =>
  formatDecimalInput(containerTareKg || null, language);
