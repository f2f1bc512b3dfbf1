import { hash } from 'node:crypto';

import { CODE_ALPHABET } from './credentials.js';
import { Device } from './device.model.js';

const MIN_PREFIX_LENGTH = 3;
const ATTEMPTS_PER_LENGTH = 10;

const derivePrefix = (hardwareId, attemptIndex) => {
  const length = MIN_PREFIX_LENGTH + Math.floor(attemptIndex / ATTEMPTS_PER_LENGTH);
  const bytes = hash('sha256', `${attemptIndex}:${hardwareId}`, 'buffer').subarray(0, length);
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
};

const findFreePrefix = async ({ companyId, transaction }, hardwareId) => {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const prefix = derivePrefix(hardwareId, attemptIndex);
    if ((await Device.count({ where: { companyId, prefix }, transaction })) === 0) return prefix;
  }
};

/**
 * Returns the company's record of a phone. A phone keeps the prefix of its first sign-in.
 * @param {import('../database/transactions.service.js').WriteContext} context
 * @param {{deviceId: string, deviceName: string}} input
 * @returns {Promise<Device>}
 */
export const registerDevice = async (context, { deviceId: hardwareId, deviceName }) => {
  const { companyId, transaction } = context;
  const [device] = await Device.findOrBuild({ where: { companyId, hardwareId }, transaction });
  device.name = deviceName;
  device.prefix ??= await findFreePrefix(context, hardwareId);
  return device.save({ transaction });
};
