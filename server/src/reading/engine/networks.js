import { fileURLToPath } from 'node:url';

import { InferenceSession, Tensor } from 'onnxruntime-node';

/**
 * Runs a network on a batch of interleaved RGB images of one size.
 * @typedef {(images: Uint8Array[], size: { width: number, height: number }) => Promise<Tensor>} Network
 */

/**
 * @param {'detector' | 'recognizer'} name
 * @param {number} threadCount
 * @returns {Promise<Network>}
 */
export const loadNetwork = async (name, threadCount) => {
  const modelPath = fileURLToPath(new URL(`../../../models/${name}.onnx`, import.meta.url));
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    // Memory patterns are cached per input shape, and the shape varies from photo to photo.
    enableMemPattern: false,
    // A spinning thread pool would take CPU time from the other network and from the API.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (images, { width, height }) => {
    const pixels = new Tensor('uint8', Buffer.concat(images), [images.length, height, width, 3]);
    const { output } = await session.run({ pixels });
    return output;
  };
};
