import { randomBytes, randomUUID } from 'node:crypto';

import {
  companyInputSchema,
  companySchema,
  idSchema,
  importOptionsSchema,
  importReportSchema,
  invitationInputSchema,
  productInputSchema,
  productSchema,
  SETUP_STEPS,
  userSchema,
} from '@kantari/core';
import * as z from 'zod';

import { ApiError, parseInput } from '../errors.mjs';
import { checkIdAvailable, completeSetupSteps, getRow, listRows, saveRow } from '../state.mjs';
import { findUserByEmail, revokeTokens } from './auth.mjs';

const updateCompany = (state, { input, companyId }) => {
  saveRow(state, 'companies', { ...state.companies.get(companyId), ...input });
  return completeSetupSteps(state, companyId, ['company_details']);
};

const saveProduct = (state, { input, params, companyId }) => {
  const id = parseInput(idSchema, params.id);
  checkIdAvailable(state, 'products', companyId, id);
  const sortIndex =
    state.products.get(id)?.sortIndex ?? listRows(state, 'products', companyId).length;
  return saveRow(state, 'products', { id, companyId, ...input, unit: 'kg', sortIndex });
};

// An invited admin does not count until the first sign-in.
const isActivatedAdmin = ({ role, active, isInvitationPending }) =>
  role === 'admin' && active && !isInvitationPending;

const checkNotLastAdmin = (state, { uid, companyId }) => {
  const admins = listRows(state, 'users', companyId).filter(isActivatedAdmin);
  if (admins.every((admin) => admin.uid === uid)) {
    throw new ApiError(409, 'last_admin', `uid=${uid} is the last active admin`);
  }
};

const generateOneTimeCode = () =>
  randomBytes(6).toString('hex').toUpperCase().match(/.{4}/g).join('-');

const inviteUser = (state, { input, companyId }) => {
  const invitee = findUserByEmail(state, input.email) ?? { uid: randomUUID(), companyId };
  if (invitee.companyId !== companyId) {
    throw new ApiError(409, 'email_taken', `email=${input.email} belongs to another company`);
  }
  checkNotLastAdmin(state, invitee);
  const code = generateOneTimeCode();
  const credentials = { code, password: null, isInvitationPending: true };
  state.users.set(invitee.uid, { ...invitee, ...input, ...credentials, active: true });
  revokeTokens(state, invitee.uid);
  state.sentEmails.push({ kind: 'invitation', to: input.email, code });
  completeSetupSteps(state, companyId, ['invite_operator']);
  return state.users.get(invitee.uid);
};

const setUserActive = (state, { input: { active }, params, companyId }) => {
  const user = getRow(state, 'users', companyId, params.uid);
  if (user.active && !active) {
    checkNotLastAdmin(state, user);
    for (const [id, { uid }] of state.notices) if (uid === user.uid) state.notices.delete(id);
  }
  return Object.assign(user, { active });
};

const previewImport = (state, { query, file }) => {
  if (!state.importHandler) throw new Error('Call setImportReport or setImportError first');
  return state.importHandler({ file, ...parseInput(importOptionsSchema, query) });
};

const saveImport = (state, request) => {
  const { report, onSave } = previewImport(state, request);
  if (report.missingVatStatusCount > 0 && !request.query.missingVatStatus) {
    throw new ApiError(422, 'import_vat_status_required', 'missingVatStatus is required');
  }
  onSave(request.query);
  if (report.newRows.length + report.changedRows.length + report.unchangedCount > 0) {
    completeSetupSteps(state, request.companyId, ['import_producers']);
  }
  return report;
};

const ROUTES = {
  'PUT /admin/company': {
    inputSchema: companyInputSchema,
    outputSchema: companySchema,
    handle: updateCompany,
  },
  'POST /admin/company/setup-steps': {
    inputSchema: z.object({ steps: z.array(z.enum(SETUP_STEPS)) }),
    outputSchema: companySchema,
    handle: (state, { input, companyId }) => completeSetupSteps(state, companyId, input.steps),
  },
  'PUT /admin/products/:id': {
    inputSchema: productInputSchema,
    outputSchema: productSchema,
    handle: saveProduct,
  },
  'GET /admin/operators': {
    outputSchema: z.object({ users: z.array(userSchema) }),
    handle: (state, { companyId }) => ({ users: listRows(state, 'users', companyId) }),
  },
  'POST /admin/operators': {
    inputSchema: invitationInputSchema,
    outputSchema: userSchema,
    handle: inviteUser,
  },
  'PATCH /admin/operators/:uid': {
    inputSchema: userSchema.pick({ active: true }),
    outputSchema: userSchema,
    handle: setUserActive,
  },
  'DELETE /admin/notices/:id': {
    handle: (state, { params, companyId }) => {
      getRow(state, 'notices', companyId, params.id).isDismissed = true;
    },
  },
  'POST /admin/producer-imports/preview': {
    fileField: 'file',
    outputSchema: importReportSchema,
    handle: (state, request) => previewImport(state, request).report,
  },
  'POST /admin/producer-imports': {
    fileField: 'file',
    outputSchema: importReportSchema,
    handle: saveImport,
  },
};

/** @type {Record<string, import('../router.mjs').Route>} */
export const adminRoutes = Object.fromEntries(
  Object.entries(ROUTES).map(([name, route]) => [name, { ...route, permission: 'administer' }]),
);
