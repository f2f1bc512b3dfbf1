import { computeSha256, createJpeg } from './jpeg.mjs';

/** @import { Camera, Files } from '../../../src/adapters/types.js' */

/**
 * With nothing queued, each capture gives a new, distinct photo.
 * @param {Files} files
 * @returns {{camera: Camera, controls: object}}
 */
export const createScriptedCamera = (files) => {
  const queuedCaptures = [];
  let recoverableBytes = null;

  const savePhoto = (bytes) => files.writeTemporaryFile('photo.jpg', bytes);
  const describePhoto = (bytes) => ({ bytes, checksum: computeSha256(bytes) });

  const camera = {
    capturePhoto: async () => {
      recoverableBytes = null;
      const capture = queuedCaptures.shift();
      return capture ? capture() : savePhoto(createJpeg());
    },
    recoverPhoto: async () => {
      const bytes = recoverableBytes;
      recoverableBytes = null;
      return bytes && savePhoto(bytes);
    },
  };

  const controls = {
    queuePhoto: (bytes = createJpeg()) => {
      queuedCaptures.push(() => savePhoto(bytes));
      return describePhoto(bytes);
    },
    queueCameraCancel: () => queuedCaptures.push(() => null),
    // `code` is `empty_photo`, `camera_denied` or `camera_unavailable`.
    queueCameraError: (code) =>
      queuedCaptures.push(() => {
        throw Object.assign(new Error(`The camera failed with code=${code}`), { code });
      }),
    // The capture never returns. Its photo, unless `bytes` is null, is left for `recoverPhoto`.
    queueInterruptedCapture: (bytes = createJpeg()) => {
      queuedCaptures.push(() => {
        recoverableBytes = bytes;
        return new Promise(() => {});
      });
      return bytes && describePhoto(bytes);
    },
  };

  return { camera, controls };
};
