/**
 * @param {string} scopeId
 * @returns {string} Relative to the documents directory, whose absolute path changes on iOS.
 */
export const getPhotoDirectory = (scopeId) => `photos/${scopeId}`;

/**
 * @param {string} scopeId
 * @param {string} checksum
 * @returns {string}
 */
export const getPhotoPath = (scopeId, checksum) => `${getPhotoDirectory(scopeId)}/${checksum}.jpg`;
