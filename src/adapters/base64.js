// Each byte of a chunk is one function argument, and the call stack limits their number.
const CHUNK_BYTE_COUNT = 8192;

/**
 * Encodes bytes for the native file system module, which accepts only strings.
 * @param {Uint8Array} bytes
 * @returns {string}
 */
export const encodeBase64 = (bytes) => {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
};

/**
 * Decodes the file content that the native file system module returns.
 * @param {string} base64
 * @returns {Uint8Array}
 */
export const decodeBase64 = (base64) => {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
};
