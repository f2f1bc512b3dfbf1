import { createHash, randomUUID } from 'node:crypto';

// 64 x 48 pixels of one colour.
const BASE_JPEG = Buffer.from(
  '/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5mo' +
    'q6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSk' +
    'pKT/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QA' +
    'FgEBAQEAAAAAAAAAAAAAAAAAAAID/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AkAzSAAAAAAAAAAAA' +
    'AAAAAAAAAA//2Q==',
  'base64',
);

const START_MARKER_LENGTH = 2;
const COMMENT_MARKER = [0xff, 0xfe];

/** @returns {Uint8Array} A valid JPEG, with a comment segment that makes its checksum unique. */
export const createJpeg = () => {
  const comment = Buffer.from(randomUUID());
  return Uint8Array.from(
    Buffer.concat([
      BASE_JPEG.subarray(0, START_MARKER_LENGTH),
      Buffer.from([...COMMENT_MARKER, 0, comment.length + 2]),
      comment,
      BASE_JPEG.subarray(START_MARKER_LENGTH),
    ]),
  );
};

/**
 * @param {Uint8Array} bytes
 * @returns {string} Lower-case hex.
 */
export const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
