import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import { createUploadInterceptor } from './upload.interceptor.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

export const PERMISSION_KEY = Symbol('PERMISSION_KEY');
export const IS_PUBLIC_KEY = Symbol('IS_PUBLIC_KEY');
export const PENDING_COUNT_HEADER = 'X-Pending-Count';

/** @returns {MethodDecorator} Opens a route to requests without a token. */
export const Public = () => SetMetadata(IS_PUBLIC_KEY, true);

/**
 * @param {keyof typeof import('@kantari/core').ROLES_BY_PERMISSION} permission
 * @returns {MethodDecorator & ClassDecorator} Opens routes to the roles that hold the permission.
 */
export const RequirePermission = (permission) =>
  applyDecorators(
    SetMetadata(PERMISSION_KEY, permission),
    ApiBearerAuth(),
    ApiHeader({
      name: PENDING_COUNT_HEADER,
      description: 'Number of records with unsent changes on the phone',
      required: false,
      schema: { type: 'integer', minimum: 0 },
    }),
  );

/**
 * @param {import('zod').ZodType} schema
 * @returns {MethodDecorator} Declares a 200 response with a JSON body.
 */
export const Responds = (schema) =>
  applyDecorators(HttpCode(200), ApiOkResponse({ description: 'OK', standardSchema: schema }));

/** @returns {MethodDecorator} Declares a 204 response. */
export const RespondsWithoutContent = () =>
  applyDecorators(HttpCode(204), ApiNoContentResponse({ description: 'No content' }));

/**
 * @param {string} mimeType
 * @returns {MethodDecorator} Declares a 200 response with a file as its body.
 */
export const RespondsWithFile = (mimeType) =>
  ApiOkResponse({ description: 'OK', content: { [mimeType]: { schema: BINARY_SCHEMA } } });

/**
 * @param {import('./upload.interceptor.js').UploadOptions} options
 * @returns {MethodDecorator} Declares a multipart body with one required file.
 */
export const AcceptsFile = (options) =>
  applyDecorators(
    UseInterceptors(createUploadInterceptor(options)),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: [options.fieldName],
        properties: { [options.fieldName]: BINARY_SCHEMA },
      },
    }),
  );

const createRequestDecorator = (selectValue) =>
  createParamDecorator((_, context) => selectValue(context.switchToHttp().getRequest()));

/** The caller's profile. */
export const CurrentUser = createRequestDecorator(({ session }) => session.user);

/** The caller's profile, token hash and device. */
export const CurrentSession = createRequestDecorator(({ session }) => session);

/** The caller's IP address, taken from `X-Forwarded-For` only behind a trusted proxy. */
export const IpAddress = createRequestDecorator(({ ip }) => ip ?? '');

/** The content of the file that {@link AcceptsFile} declares, as a Buffer. */
export const UploadedBytes = createRequestDecorator(({ file }) => file.buffer);
