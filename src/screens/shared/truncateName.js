/**
 * Shortens a name that shares a line with a number or a weight, which numberOfLines would cut off.
 * @param {string} name
 * @param {number} [maxLength] In characters.
 * @returns {string}
 */
export const truncateName = (name, maxLength = 30) => {
  const characters = [...name];
  if (characters.length <= maxLength) return name;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
};
