import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Dependencies, Injectable } from '@nestjs/common';

import { CONFIG } from '../config/config.js';

// A new directory entry is durable only after its directory is flushed.
const flushDirectory = async (directory) => {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
};

/** Stores photo files as `<MEDIA_DIRECTORY>/<company id>/<checksum>.jpg`. */
@Injectable()
@Dependencies(CONFIG)
export class MediaService {
  constructor({ mediaDirectory }) {
    this.mediaDirectory = mediaDirectory;
  }

  async onModuleInit() {
    try {
      await mkdir(this.mediaDirectory, { recursive: true });
      await access(this.mediaDirectory, constants.W_OK);
    } catch (error) {
      throw new Error(`MEDIA_DIRECTORY is not writable: ${error.message}`, { cause: error });
    }
  }

  /**
   * @param {string} companyId
   * @param {string} checksum
   * @returns {Promise<Buffer>}
   */
  loadPhoto(companyId, checksum) {
    return readFile(this.#getPhotoPath(companyId, checksum));
  }

  /**
   * Resolves once the file is on disk. The write is atomic.
   * @param {string} companyId
   * @param {string} checksum
   * @param {Buffer} jpeg
   * @returns {Promise<void>}
   */
  async savePhoto(companyId, checksum, jpeg) {
    const photoPath = this.#getPhotoPath(companyId, checksum);
    const companyDirectory = path.dirname(photoPath);
    const createdDirectory = await mkdir(companyDirectory, { recursive: true });
    if (createdDirectory) await flushDirectory(this.mediaDirectory);

    const temporaryPath = `${photoPath}.${randomUUID()}.tmp`;
    try {
      await writeFile(temporaryPath, jpeg, { flush: true });
      await rename(temporaryPath, photoPath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await flushDirectory(companyDirectory);
  }

  #getPhotoPath(companyId, checksum) {
    return path.join(this.mediaDirectory, companyId, `${checksum}.jpg`);
  }
}
