import { Op } from 'sequelize';

import { ApiError } from '../http/apiError.js';
import { LoginFailure } from './loginFailure.model.js';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MINUTES = 15;

const RECORD_FAILURE_SQL = `
  INSERT INTO login_failures AS stored (email, ip_address, failure_count, expires_at)
  VALUES ($1, $2, 1, now() + make_interval(mins => $3))
  ON CONFLICT (email, ip_address) DO UPDATE SET failure_count = stored.failure_count + 1
  RETURNING failure_count AS "failureCount", expires_at AS "expiresAt"`;

const createLimitError = ({ expiresAt }) =>
  new ApiError(
    429,
    'too_many_attempts',
    `Reached the limit of ${MAX_FAILURE_COUNT} failed sign-ins in ${WINDOW_MINUTES} minutes`,
    { retryAfterSeconds: Math.max(1, Math.ceil((expiresAt - Date.now()) / 1000)) },
  );

const assertBelowLimit = async (key) => {
  const failures = await LoginFailure.findOne({
    where: { ...key, expiresAt: { [Op.gt]: new Date() } },
  });
  if (failures?.failureCount >= MAX_FAILURE_COUNT) throw createLimitError(failures);
};

const recordFailure = async ({ email, ipAddress }) => {
  await LoginFailure.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
  const [[failures]] = await LoginFailure.sequelize.query(RECORD_FAILURE_SQL, {
    bind: [email, ipAddress, WINDOW_MINUTES],
  });
  if (failures.failureCount > MAX_FAILURE_COUNT) throw createLimitError(failures);
};

/**
 * Runs a credential check under the limit on failed sign-ins, which all server processes share.
 * @param {{email: string, ipAddress: string}} key
 * @param {() => Promise<boolean>} verify
 * @returns {Promise<boolean>} The result of `verify`. Rejects with a 429 at the limit.
 */
export const limitAttempts = async (key, verify) => {
  await assertBelowLimit(key);
  if (!(await verify())) {
    await recordFailure(key);
    return false;
  }
  // Concurrent attempts all pass the first check, so a correct one among them is checked again.
  await assertBelowLimit(key);
  await LoginFailure.destroy({ where: key });
  return true;
};
