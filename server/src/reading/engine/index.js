import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { LIMITS, toGrams, toKg } from '@kantari/core';
import PQueue from 'p-queue';

/**
 * @typedef {object} ScaleReading
 * @property {string | null} displayText The number as displayed, before the range rule.
 * @property {number | null} readKg Null for a refusal.
 * @property {number} confidence From 0 to 1, that `displayText` is exact.
 */

/** The reader's queue is full. The same photo can be sent again later. */
export class ReaderOverloadedError extends Error {
  constructor(queueLimit) {
    super(`The scale reader's queue is full (queueLimit=${queueLimit})`);
    this.name = 'ReaderOverloadedError';
  }
}

const toReadKg = (displayText) => {
  const kg = Number(displayText);
  return kg >= LIMITS.minGrossKg && kg <= LIMITS.maxGrossKg ? toKg(toGrams(kg)) : null;
};

const startWorker = async (threadCount) => {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { threadCount, maxPixelCount: LIMITS.maxPhotoPixels },
  });
  await once(worker, 'message');
  return worker;
};

/**
 * Starts the reader's worker threads and loads the networks. `readPhoto` rejects with
 * ReaderOverloadedError when the queue is full, and with an Error for an undecodable photo.
 * @param {object} [options]
 * @param {number} [options.threadCount] Inference threads per photo.
 * @param {number} [options.concurrency] Photos read at once, each on its own worker thread.
 * @param {number} [options.queueLimit] Photos that may wait for a worker.
 * @returns {Promise<{ readPhoto: (photo: Buffer) => Promise<ScaleReading>, close: () => Promise<void> }>}
 */
export const createScaleReader = async ({
  threadCount = 2,
  concurrency = 1,
  queueLimit = 16,
} = {}) => {
  const queue = new PQueue({ concurrency });
  const idleWorkers = await Promise.all(
    Array.from({ length: concurrency }, () => startWorker(threadCount)),
  );

  const readOnWorker = async (photo) => {
    // A worker that crashes rejects `once` and does not return to the pool, so it is replaced here.
    const worker = idleWorkers.pop() ?? (await startWorker(threadCount));
    worker.postMessage(photo);
    const [{ reading, errorMessage }] = await once(worker, 'message');
    idleWorkers.push(worker);
    if (!reading) throw new Error(`Cannot read the photo: ${errorMessage}`);
    const { displayText, confidence } = reading;
    return {
      displayText,
      readKg: toReadKg(displayText),
      confidence: Math.floor(confidence * 1000) / 1000,
    };
  };

  return {
    readPhoto: async (photo) => {
      if (queue.pending + queue.size >= concurrency + queueLimit) {
        throw new ReaderOverloadedError(queueLimit);
      }
      return queue.add(() => readOnWorker(photo));
    },
    close: async () => {
      await queue.onIdle();
      await Promise.all(idleWorkers.splice(0).map((worker) => worker.terminate()));
    },
  };
};
