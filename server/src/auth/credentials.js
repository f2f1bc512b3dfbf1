import { hash, randomBytes, randomInt } from 'node:crypto';

import argon2 from 'argon2';
import moment from 'moment-timezone';

/** Has no character that is mistaken for another: 0, 1, I, L and O are left out. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LIFETIME_DAYS = 7;

const CODE_LENGTH = 12;

const normalizeCode = (code) => code.toUpperCase().replace(/[\s-]/g, '');

const verifyHash = async (storedHash, secret) => {
  if (storedHash) return argon2.verify(storedHash, secret);
  // Takes as long as a verification, so the response time does not reveal which accounts exist.
  await argon2.hash(secret);
  return false;
};

/**
 * @param {string} password
 * @returns {Promise<string>}
 */
export const hashPassword = (password) => argon2.hash(password.normalize());

/**
 * @param {{passwordHash: string | null} | null} user
 * @param {string} password
 * @returns {Promise<boolean>}
 */
export const verifyPassword = (user, password) =>
  verifyHash(user?.passwordHash, password.normalize());

/** @returns {Promise<{code: string, codeHash: string, codeExpiresAt: Date}>} */
export const createOneTimeCode = async () => {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  return {
    code: characters.match(/.{4}/g).join('-'),
    codeHash: await argon2.hash(characters),
    codeExpiresAt: moment.utc().add(CODE_LIFETIME_DAYS, 'days').toDate(),
  };
};

/**
 * @param {{codeHash: string | null, codeExpiresAt: Date | null} | null} user
 * @param {string} code Case, spaces and hyphens are ignored.
 * @returns {Promise<boolean>}
 */
export const verifyOneTimeCode = async (user, code) =>
  (await verifyHash(user?.codeHash, normalizeCode(code))) && user.codeExpiresAt > new Date();

/** @returns {string} */
export const createToken = () => randomBytes(32).toString('base64url');

/**
 * @param {string} token Has 256 random bits, so a fast hash is sufficient.
 * @returns {string}
 */
export const hashToken = (token) => hash('sha256', token);
