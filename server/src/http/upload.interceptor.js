import { mixin, PayloadTooLargeException } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';

import { ApiError, createInvalidInputError } from './apiError.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * @typedef {object} UploadOptions
 * @property {string} fieldName
 * @property {number} maxBytes
 * @property {string} errorCode The code of the 413 response to a larger file.
 */

/**
 * @param {UploadOptions} options
 * @returns {import('@nestjs/common').Type} An interceptor that buffers one required file.
 */
export const createUploadInterceptor = ({ fieldName, maxBytes, errorCode }) => {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const createFieldError = (message) => createInvalidInputError([{ path: [fieldName], message }]);
  const sizeMessage = `${fieldName} exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`;

  class UploadInterceptor extends FileInterceptor(fieldName, { limits }) {
    async intercept(context, next) {
      // The handler runs only when Nest subscribes to the observable, after this method returns.
      const observable = await super.intercept(context, next).catch((error) => {
        throw error instanceof PayloadTooLargeException
          ? new ApiError(413, errorCode, sizeMessage)
          : createFieldError(error.message);
      });
      if (!context.switchToHttp().getRequest().file) {
        throw createFieldError('Expected a file in a multipart/form-data body');
      }
      return observable;
    }
  }
  return mixin(UploadInterceptor);
};
