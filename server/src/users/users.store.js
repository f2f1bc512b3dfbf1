import { UniqueConstraintError } from 'sequelize';

import { ApiError, createNotFoundError } from '../http/apiError.js';
import { User } from './user.model.js';

/** @import { ReadContext } from '../database/transactions.service.js' */

/** The attributes of an account that nobody can sign in to. */
export const NO_CREDENTIALS = {
  passwordHash: null,
  invitationId: null,
  codeHash: null,
  codeExpiresAt: null,
};

/**
 * @param {User} user
 * @returns {import('@kantari/core').User}
 */
export const serializeUser = ({
  uid,
  companyId,
  email,
  displayName,
  role,
  active,
  passwordHash,
}) => ({
  uid,
  companyId,
  email,
  displayName,
  role,
  active,
  isInvitationPending: passwordHash === null,
});

/**
 * @param {ReadContext} context
 * @param {string} uid
 * @returns {Promise<User>} Rejects with a 404 unless the user belongs to the company.
 */
export const getUser = async ({ companyId, transaction }, uid) => {
  const user = await User.findOne({ where: { uid, companyId }, transaction });
  if (!user) throw createNotFoundError('User', uid);
  return user;
};

/**
 * @param {ReadContext} context
 * @param {Partial<User> & {email: string}} attributes
 * @returns {Promise<User>} Rejects with a 409 if an account of any company has the email address.
 */
export const createUser = async ({ companyId, transaction }, attributes) => {
  try {
    return await User.create({ ...attributes, companyId, active: true }, { transaction });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ApiError(409, 'email_taken', `email=${attributes.email} belongs to another company`);
  }
};
