import { AppError } from '../utils/AppError';

// React Native's URL class accepts any text, so it cannot validate an address.
const ADDRESS_PATTERN = /^(https?:\/\/)?([a-z\d][a-z\d.-]*(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/**
 * @param {string} address As typed. The scheme defaults to HTTPS.
 * @param {{isCleartextAllowed: boolean}} config
 * @returns {string} The base URL, without a trailing slash.
 */
export const parseServerUrl = (address, { isCleartextAllowed }) => {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match) throw new AppError('invalid_server_url', `address=${address} is not an HTTP URL`);
  const [, scheme = 'https://', host, path] = match;
  const origin = `${scheme}${host}`.toLowerCase();
  if (origin.startsWith('http://') && !isCleartextAllowed) {
    throw new AppError('https_required', `address=${address} must use HTTPS`);
  }
  return `${origin}${path}`;
};
