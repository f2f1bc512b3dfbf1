import * as z from 'zod';

import { ROLES } from '../enums.js';
import { LIMITS } from '../limits.js';
import { emailSchema, idSchema, nameSchema, timestampSchema } from './fields.js';

const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
const deviceFields = { deviceId: nameSchema, deviceName: nameSchema };

export const loginInputSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  ...deviceFields,
});

export const activationInputSchema = z.object({
  email: emailSchema,
  code: passwordSchema,
  newPassword: newPasswordSchema,
  ...deviceFields,
});

export const passwordInputSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const invitationInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: z.enum(ROLES),
});

/** @typedef {z.infer<typeof userSchema>} User */
export const userSchema = z.object({
  uid: idSchema,
  companyId: idSchema,
  ...invitationInputSchema.shape,
  active: z.boolean(),
  isInvitationPending: z.boolean(),
});

export const sessionSchema = z.object({
  token: z.string().min(1),
  user: userSchema,
  devicePrefix: z.string().min(1),
});

/** @typedef {z.infer<typeof noticeSchema>} Notice Unsent work on a disabled user's phone. */
export const noticeSchema = z.object({
  id: idSchema,
  userName: z.string(),
  deviceName: z.string(),
  devicePrefix: z.string(),
  pendingCount: z.int(),
  createdAt: timestampSchema,
});
