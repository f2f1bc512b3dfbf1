import { ApiError } from '../http/apiError.js';

/** @returns {ApiError} */
export const createInvalidCredentialsError = () =>
  new ApiError(401, 'invalid_credentials', 'Invalid credentials');

/** @returns {ApiError} */
export const createAccessRevokedError = () =>
  new ApiError(403, 'access_revoked', 'Access revoked by your company');
