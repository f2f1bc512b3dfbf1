import { Dependencies, Injectable, Logger } from '@nestjs/common';

import { ApiError } from '../http/apiError.js';
import { MediaService } from '../media/media.service.js';
import { getPhoto } from '../photos/photos.store.js';
import { createScaleReader, ReaderOverloadedError } from './engine/index.js';

// The queue holds a simultaneous burst from a large yard, and still drains within the app's timeout.
const READER_OPTIONS = { threadCount: 1, concurrency: 2, queueLimit: 32 };
const REFUSAL = { readKg: null, confidence: 0 };

/** Reads the kilograms in a stored photo. Each photo is read once, and the result is kept. */
@Injectable()
@Dependencies(MediaService)
export class ReadingService {
  logger = new Logger(ReadingService.name);

  constructor(media) {
    this.media = media;
  }

  async onModuleInit() {
    this.reader = await createScaleReader(READER_OPTIONS);
  }

  async onApplicationShutdown() {
    await this.reader?.close();
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string} checksum
   * @returns {Promise<{readKg: number | null, confidence: number}>}
   */
  async readPhoto({ companyId }, checksum) {
    const photo = await getPhoto({ companyId }, checksum);
    if (photo.readConfidence === null) {
      const jpeg = await this.media.loadPhoto(companyId, checksum);
      const { readKg, confidence } = await this.#runReader(jpeg);
      await photo.update({ readKg, readConfidence: confidence });
    }
    return { readKg: photo.readKg, confidence: photo.readConfidence };
  }

  async #runReader(jpeg) {
    try {
      return await this.reader.readPhoto(jpeg);
    } catch (error) {
      if (error instanceof ReaderOverloadedError) {
        throw new ApiError(503, 'reader_busy', error.message, { retryAfterSeconds: 1 });
      }
      // The same photo would fail again, so the operator is asked to type the value.
      this.logger.error({ msg: 'Scale reader failed', err: error });
      return REFUSAL;
    }
  }
}
