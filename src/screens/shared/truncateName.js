const MAX_CHARACTER_COUNT = 30;

/**
 * Shortens a name that shares a line with a number or a weight, which numberOfLines would cut off.
 * @param {string} name
 * @returns {string}
 */
export const truncateName = (name) => {
  const characters = [...name];
  if (characters.length <= MAX_CHARACTER_COUNT) return name;
  return `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join('')}…`;
};
