import { randomUUID } from 'node:crypto';

import {
  activationInputSchema,
  loginInputSchema,
  passwordInputSchema,
  sessionSchema,
} from '@kantari/core';

import { ApiError } from '../errors.mjs';
import { getTimestamp } from '../state.mjs';

/** @import { State } from '../state.mjs' */

// Prefixes are K7A, K7B and so on, in the order of each device's first sign-in.
const FIRST_DEVICE_PREFIX = parseInt('K7A', 36);
const MAX_LOGIN_FAILURE_COUNT = 10;
const LOGIN_FAILURE_WINDOW_MS = 15 * 60 * 1000;

const isDisabled = (state, user) => !user.active || state.isAccessRevoked;

const createRevokedError = ({ uid }) =>
  new ApiError(403, 'access_revoked', `User uid=${uid} is disabled`);

/**
 * @param {State} state
 * @param {string} email
 * @returns {object | undefined}
 */
export const findUserByEmail = (state, email) =>
  [...state.users.values()].find((user) => user.email === email);

/**
 * @param {State} state
 * @param {object} user
 * @param {{deviceId: string, deviceName: string}} device
 * @returns {{token: string, user: object, devicePrefix: string}}
 */
export const createSession = (state, user, { deviceId, deviceName }) => {
  const deviceKey = `${user.companyId}/${deviceId}`;
  if (!state.devicePrefixes.has(deviceKey)) {
    const prefix = (FIRST_DEVICE_PREFIX + state.devicePrefixes.size).toString(36).toUpperCase();
    state.devicePrefixes.set(deviceKey, prefix);
  }
  const token = randomUUID();
  const devicePrefix = state.devicePrefixes.get(deviceKey);
  state.sessions.set(token, { uid: user.uid, deviceName, devicePrefix });
  return sessionSchema.parse({ token, user, devicePrefix });
};

/**
 * @param {State} state
 * @param {string} uid
 * @param {string} [keptToken]
 */
export const revokeTokens = (state, uid, keptToken) => {
  for (const [token, session] of state.sessions) {
    if (session.uid === uid && token !== keptToken) state.sessions.delete(token);
  }
};

const recordNotice = (state, user, { deviceName, devicePrefix }, pendingCount) => {
  const { uid, companyId, displayName: userName } = user;
  const existingNotice = [...state.notices.values()].find(
    (notice) => notice.uid === uid && notice.devicePrefix === devicePrefix,
  );
  if (existingNotice) {
    existingNotice.pendingCount = pendingCount;
    return;
  }
  const notice = { id: randomUUID(), userName, deviceName, devicePrefix, pendingCount };
  state.notices.set(notice.id, { ...notice, uid, companyId, createdAt: getTimestamp(state) });
  for (const admin of state.users.values()) {
    if (admin.companyId === companyId && admin.role === 'admin' && admin.active) {
      state.sentEmails.push({ kind: 'notice', to: admin.email, userName, pendingCount });
    }
  }
};

/**
 * @param {State} state
 * @param {{token?: string, pendingCount: number}} request
 * @returns {object} The caller.
 */
export const authenticateRequest = (state, { token, pendingCount }) => {
  const session = state.sessions.get(token);
  if (!session) throw new ApiError(401, 'unauthenticated', 'Missing or unknown bearer token');
  const user = state.users.get(session.uid);
  if (!isDisabled(state, user)) return user;
  if (pendingCount > 0) recordNotice(state, user, session, pendingCount);
  throw createRevokedError(user);
};

const limitAttempts = (state, email, isSecretValid) => {
  const now = state.clock.now();
  const failureTimes = (state.loginFailures.get(email) ?? []).filter(
    (time) => now - time < LOGIN_FAILURE_WINDOW_MS,
  );
  if (failureTimes.length >= MAX_LOGIN_FAILURE_COUNT) {
    throw new ApiError(429, 'too_many_attempts', `${MAX_LOGIN_FAILURE_COUNT} failed sign-ins`);
  }
  state.loginFailures.set(email, isSecretValid ? [] : [...failureTimes, now]);
  return isSecretValid;
};

const normalizeCode = (code) => code.toUpperCase().replace(/[\s-]/g, '');

const isOneTimeCode = ({ code }, text) =>
  Boolean(code) && normalizeCode(code) === normalizeCode(text);

const verifyUser = (state, email, verifySecret) => {
  const user = findUserByEmail(state, email);
  if (!limitAttempts(state, email, user !== undefined && verifySecret(user))) {
    throw new ApiError(401, 'invalid_credentials', 'Wrong email or password');
  }
  if (isDisabled(state, user)) throw createRevokedError(user);
  return user;
};

/** @type {Record<string, import('../router.mjs').Route>} */
export const authRoutes = {
  'POST /auth/login': {
    inputSchema: loginInputSchema,
    handle: (state, { input }) => {
      const user = verifyUser(
        state,
        input.email,
        (account) => account.password === input.password || isOneTimeCode(account, input.password),
      );
      if (isOneTimeCode(user, input.password)) {
        throw new ApiError(428, 'password_required', 'password is a one-time code');
      }
      return createSession(state, user, input);
    },
  },

  'POST /auth/activate': {
    inputSchema: activationInputSchema,
    handle: (state, { input }) => {
      const user = verifyUser(state, input.email, (account) => isOneTimeCode(account, input.code));
      Object.assign(user, { password: input.newPassword, code: null, isInvitationPending: false });
      return createSession(state, user, input);
    },
  },

  'POST /auth/password': {
    permission: 'view',
    inputSchema: passwordInputSchema,
    handle: (state, { input, user, token }) => {
      if (!limitAttempts(state, user.email, input.currentPassword === user.password)) {
        throw new ApiError(422, 'wrong_password', 'currentPassword is wrong');
      }
      state.users.set(user.uid, { ...user, password: input.newPassword });
      revokeTokens(state, user.uid, token);
    },
  },

  'POST /auth/logout': {
    permission: 'view',
    handle: (state, { token }) => {
      state.sessions.delete(token);
    },
  },
};
