import { hasPermission, LIMITS } from '@kantari/core';

import { ApiError, parseInput } from './errors.mjs';
import { sendQueuedEmails } from './receiptEmails.mjs';
import { adminRoutes } from './routes/admin.mjs';
import { authenticateRequest, authRoutes } from './routes/auth.mjs';
import { photoRoutes } from './routes/photos.mjs';
import { producerRoutes } from './routes/producers.mjs';
import { receiptRoutes } from './routes/receipts.mjs';
import { syncRoutes } from './routes/sync.mjs';

/** @import { State } from './state.mjs' */

/**
 * @typedef {object} Route
 * @property {string} [permission] Absent for a public route.
 * @property {import('zod').ZodType} [inputSchema]
 * @property {import('zod').ZodType} [outputSchema]
 * @property {string} [fileField] The name of the multipart field.
 * @property {string} [contentType] Of a binary response.
 * @property {(state: State, request: object) => unknown} handle Returns nothing for a 204.
 */

/** @typedef {{status: number, body?: unknown, headers?: Record<string, string>}} Reply */

const ROUTES = {
  ...authRoutes,
  ...syncRoutes,
  ...producerRoutes,
  ...receiptRoutes,
  ...photoRoutes,
  ...adminRoutes,
};

/** Method and path pattern of each route, such as `POST /weighings/:id/photo`. */
export const ROUTE_NAMES = Object.keys(ROUTES);

const ROUTE_PATTERNS = ROUTE_NAMES.map((route) => ({
  route,
  pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/**
 * @param {string} method
 * @param {string} path
 * @returns {{route: string | null, params: Record<string, string>}}
 */
export const matchRoute = (method, path) => {
  for (const { route, pattern } of ROUTE_PATTERNS) {
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { route, params: { ...match.groups } };
  }
  return { route: null, params: {} };
};

/**
 * Runs a route as `user`, without authentication.
 * @param {State} state
 * @param {object | null} user
 * @param {{route: string, body?: unknown, params?: object, files?: object}} request
 * @returns {unknown} The response body.
 */
export const callRoute = (state, user, request) => {
  const { inputSchema, outputSchema, fileField, handle } = ROUTES[request.route];
  const input = inputSchema && parseInput(inputSchema, request.body);
  const file = request.files?.[fileField];
  if (fileField && !file) {
    const issue = { path: fileField, message: 'Expected a file' };
    throw new ApiError(400, 'invalid_input', `Multipart field ${fileField} is missing`, [issue]);
  }
  const body = handle(state, { ...request, input, file, user, companyId: user?.companyId });
  return outputSchema ? outputSchema.parse(body) : body;
};

const dispatchRequest = (state, request) => {
  if (!request.route) throw new ApiError(404, 'not_found', `No route for path=${request.path}`);
  if (request.byteCount > LIMITS.maxJsonBytes) {
    throw new ApiError(413, 'body_too_large', `The body exceeds ${LIMITS.maxJsonBytes} bytes`);
  }
  const { permission, contentType } = ROUTES[request.route];
  const user = permission ? authenticateRequest(state, request) : null;
  if (user && !hasPermission(user.role, permission)) {
    throw new ApiError(403, 'forbidden', `role=${user.role} lacks permission=${permission}`);
  }
  const body = callRoute(state, user, request);
  const headers = contentType && { 'content-type': contentType };
  return { status: body === undefined ? 204 : 200, body, headers };
};

/**
 * @param {State} state
 * @param {object} request
 * @returns {Reply}
 */
export const handleRequest = (state, request) => {
  sendQueuedEmails(state);
  try {
    return dispatchRequest(state, request);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const headers = error.body.code === 'reader_busy' ? { 'retry-after': '1' } : {};
    return { status: error.body.statusCode, body: error.body, headers };
  }
};
