import { checksumSchema, idSchema, LIMITS, photoUploadResultSchema } from '@kantari/core';
import { Bind, Controller, Dependencies, Get, Param, Post, StreamableFile } from '@nestjs/common';

import {
  AcceptsFile,
  CurrentUser,
  RequirePermission,
  Responds,
  RespondsWithFile,
  UploadedBytes,
} from '../http/decorators.js';
import { PhotosService } from './photos.service.js';

/** @import { User } from '@kantari/core' */

/** Photo upload and download. The weighing in the upload path need not exist yet. */
@Controller()
@Dependencies(PhotosService)
export class PhotosController {
  constructor(photos) {
    this.photos = photos;
  }

  /**
   * @param {User} user
   * @param {Buffer} bytes
   * @returns {Promise<{checksum: string, photoUrl: string}>}
   */
  @Post('weighings/:id/photo')
  @RequirePermission('weigh')
  @AcceptsFile({ fieldName: 'photo', maxBytes: LIMITS.maxPhotoBytes, errorCode: 'photo_too_large' })
  @Responds(photoUploadResultSchema)
  @Bind(CurrentUser(), UploadedBytes(), Param('id', { schema: idSchema }))
  uploadPhoto(user, bytes) {
    return this.photos.uploadPhoto(user, bytes);
  }

  /**
   * @param {User} user
   * @param {string} checksum
   * @returns {Promise<StreamableFile>}
   */
  @Get('photos/:checksum')
  @RequirePermission('view')
  @RespondsWithFile('image/jpeg')
  @Bind(CurrentUser(), Param('checksum', { schema: checksumSchema }))
  async downloadPhoto(user, checksum) {
    const jpeg = await this.photos.downloadPhoto(user, checksum);
    return new StreamableFile(jpeg, { type: 'image/jpeg' });
  }
}
