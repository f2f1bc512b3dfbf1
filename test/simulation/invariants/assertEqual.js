import assert from 'node:assert/strict';

// Under Jest, a parsed response has another realm's prototypes, which strict equality rejects.
const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * @param {string} subject Names the values in the failure's diff.
 * @param {unknown} actual
 * @param {unknown} expected
 */
export const assertEqual = (subject, actual, expected) => {
  assert.deepEqual(cloneAsJson({ [subject]: actual }), cloneAsJson({ [subject]: expected }));
};
