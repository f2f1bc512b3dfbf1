// Each byte of a chunk is one function argument, and the call stack limits their number.
const CHUNK_BYTE_COUNT = 8192;

// A large export as one string would block the screen and exceed the longest string of Hermes.
const PART_BYTE_COUNT = 512 * 1024;

const encodeBase64 = (bytes) => {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
};

/**
 * Passes bytes in parts to the native file system module, which accepts only strings.
 * @param {Uint8Array} bytes
 * @param {(base64: string) => Promise<void>} appendPart
 * @returns {Promise<void>}
 */
export const writeAsBase64 = async (bytes, appendPart) => {
  for (let offset = 0; offset < bytes.length; offset += PART_BYTE_COUNT) {
    await appendPart(encodeBase64(bytes.subarray(offset, offset + PART_BYTE_COUNT)));
  }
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
