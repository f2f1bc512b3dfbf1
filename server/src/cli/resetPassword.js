import { emailSchema } from '@kantari/core';
import * as z from 'zod';

import { createOneTimeCode } from '../auth/credentials.js';
import { revokeSessions } from '../auth/sessions.store.js';
import { incrementVersion } from '../companies/companies.store.js';
import { User } from '../users/user.model.js';
import { NO_CREDENTIALS } from '../users/users.store.js';
import { parseFlags } from './parseFlags.js';
import { printOneTimeCode } from './printOneTimeCode.js';
import { runCommand } from './runCommand.js';
import { runInTransaction } from './runInTransaction.js';

await runCommand(async () => {
  const { email } = parseFlags(z.object({ email: emailSchema }));
  const { code, ...codeAttributes } = await createOneTimeCode();

  await runInTransaction(async (transaction) => {
    const user = await User.findOne({ where: { email }, transaction });
    if (!user) throw new Error(`No user has email=${email}`);
    if (!user.active) throw new Error(`User email=${email} is disabled; an admin must enable it`);

    const { uid, companyId } = user;
    const version = await incrementVersion({ companyId, transaction });
    await User.update({ ...NO_CREDENTIALS, ...codeAttributes }, { where: { uid }, transaction });
    await revokeSessions({ companyId, transaction, version }, uid);
  });
  printOneTimeCode(email, code);
});
