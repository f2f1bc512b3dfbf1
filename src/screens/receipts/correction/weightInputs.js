import {
  computeGrossKg,
  computeWeights,
  formatDecimalInput,
  parseField,
  parseForm,
  reasonSchema,
  weighingValuesSchema,
} from '@kantari/core';

/** @typedef {Record<'grossKg' | 'netKg' | 'crates' | 'crateWeightKg' | 'containerTareKg', string>} WeightInputs */

// One of gross and net is blank while the other is invalid, and only the invalid one is an error.
const weightSchema = weighingValuesSchema.shape.grossKg.nullable();

export const FIELD_SCHEMAS = {
  ...weighingValuesSchema.shape,
  grossKg: weightSchema,
  netKg: weightSchema,
  reason: reasonSchema,
};

/** The values of a bin that a correction can change. Net follows from them. */
export const VALUE_NAMES = Object.keys(weighingValuesSchema.shape);

/**
 * @param {import('@kantari/core').Weighing} weighing
 * @param {'en' | 'el'} language
 * @returns {WeightInputs}
 */
export const toWeightInputs = (weighing, language) =>
  Object.fromEntries(
    ['netKg', ...VALUE_NAMES].map((name) => [name, formatDecimalInput(weighing[name], language)]),
  );

/**
 * @param {string} text
 * @returns {number | null} Null for blank or invalid text.
 */
export const parseWeight = (text) => parseField(weightSchema, text).value ?? null;

/**
 * An edit of net recomputes gross, and any other edit keeps gross and recomputes net.
 * @param {keyof WeightInputs} editedName
 * @param {WeightInputs} inputs With the edit applied.
 * @returns {{name: 'grossKg' | 'netKg', kg: number | null}} `kg` is null unless it is a positive
 *   result of valid inputs.
 */
export const deriveWeight = (
  editedName,
  { grossKg, netKg, crates, crateWeightKg, containerTareKg },
) => {
  const { values: tare } = parseForm(FIELD_SCHEMAS, { crates, crateWeightKg, containerTareKg });
  // Gross is blank after net was typed while the tare was incomplete.
  const isNetKept = editedName === 'netKg' || (editedName !== 'grossKg' && grossKg === '');
  const name = isNetKept ? 'grossKg' : 'netKg';
  const keptKg = parseWeight(isNetKept ? netKg : grossKg);
  if (!tare || keptKg === null) return { name, kg: null };

  const kg = isNetKept
    ? computeGrossKg(keptKg, tare)
    : computeWeights({ ...tare, grossKg: keptKg }).netKg;
  return { name, kg: kg > 0 ? kg : null };
};
