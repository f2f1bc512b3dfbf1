import moment from 'moment-timezone';
import { Op } from 'sequelize';

import { serializeUser } from '../users/users.store.js';
import { createToken, hashToken } from './credentials.js';
import { registerDevice } from './devices.store.js';
import { Session } from './session.model.js';

/** @import { WriteContext } from '../database/transactions.service.js' */

/**
 * @typedef {object} ActiveSession
 * @property {string} tokenHash
 * @property {string} deviceId
 * @property {import('@kantari/core').User} user
 */

/** @typedef {{token: string, user: import('@kantari/core').User, devicePrefix: string}} NewSession */

const IDLE_TIMEOUT_MS = moment.duration(180, 'days').asMilliseconds();
const RENEWAL_INTERVAL_MS = moment.duration(1, 'day').asMilliseconds();

// Runs on every request, so it is one statement and builds no model instance.
const FIND_SESSION_SQL = `
  SELECT device_id AS "deviceId", expires_at AS "expiresAt", uid, company_id AS "companyId", email,
    display_name AS "displayName", role, active, password_hash IS NULL AS "isInvitationPending"
  FROM sessions JOIN users ON uid = user_uid
  WHERE token_hash = $1 AND expires_at > now()`;

const getExpiryDate = () => new Date(Date.now() + IDLE_TIMEOUT_MS);

/**
 * @param {WriteContext} context
 * @param {import('../users/user.model.js').User} user
 * @param {{deviceId: string, deviceName: string}} deviceInput
 * @returns {Promise<NewSession>}
 */
export const createSession = async (context, user, deviceInput) => {
  const { transaction } = context;
  const device = await registerDevice(context, deviceInput);
  const token = createToken();
  const userUid = user.uid;
  await Session.destroy({ where: { userUid, expiresAt: { [Op.lt]: new Date() } }, transaction });
  await Session.create(
    { tokenHash: hashToken(token), userUid, deviceId: device.id, expiresAt: getExpiryDate() },
    { transaction },
  );
  return { token, user: serializeUser(user), devicePrefix: device.prefix };
};

/**
 * Finds the session of a token and postpones its expiry.
 * @param {string} token
 * @returns {Promise<ActiveSession | null>}
 */
export const resumeSession = async (token) => {
  const tokenHash = hashToken(token);
  const [[row]] = await Session.sequelize.query(FIND_SESSION_SQL, { bind: [tokenHash] });
  if (!row) return null;
  const { deviceId, expiresAt, ...user } = row;
  if (getExpiryDate() - expiresAt > RENEWAL_INTERVAL_MS) {
    await Session.update({ expiresAt: getExpiryDate() }, { where: { tokenHash } });
  }
  return { tokenHash, deviceId, user };
};

/**
 * @param {WriteContext} context
 * @param {string} userUid
 * @param {string} [keptTokenHash] The one session that stays valid.
 * @returns {Promise<number>}
 */
export const revokeSessions = ({ transaction }, userUid, keptTokenHash = '') =>
  Session.destroy({ where: { userUid, tokenHash: { [Op.ne]: keptTokenHash } }, transaction });
