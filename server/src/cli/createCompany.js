import {
  companySchema,
  DEFAULT_TIME_ZONE,
  DEFAULT_TOLERANCE_PCT,
  emailSchema,
  getLocalDay,
  nameSchema,
} from '@kantari/core';
import * as z from 'zod';

import { createOneTimeCode } from '../auth/credentials.js';
import { incrementVersion } from '../companies/companies.store.js';
import { Company } from '../companies/company.model.js';
import { getDefaultSeasonStart } from '../companies/defaultSeasonStart.js';
import { createDefaultProducts } from '../products/defaultProducts.js';
import { saveProduct } from '../products/products.store.js';
import { createUser } from '../users/users.store.js';
import { parseFlags } from './parseFlags.js';
import { printOneTimeCode } from './printOneTimeCode.js';
import { runCommand } from './runCommand.js';
import { runInTransaction } from './runInTransaction.js';

const { shape } = companySchema;

const flagsSchema = z.object({
  name: shape.name,
  vat: shape.vat,
  adminEmail: emailSchema,
  adminName: nameSchema,
  taxOffice: shape.taxOffice.default(''),
  address: shape.address.default(''),
  phone: shape.phone.default(null),
  language: shape.language.default('el'),
  timeZone: shape.timeZone.default(DEFAULT_TIME_ZONE),
  seasonStart: shape.seasonStart.optional(),
});

await runCommand(async () => {
  const { adminEmail, adminName, seasonStart, ...details } = parseFlags(flagsSchema);
  const { code, ...codeAttributes } = await createOneTimeCode();
  const attributes = {
    ...details,
    seasonStart: seasonStart ?? getDefaultSeasonStart(getLocalDay(Date.now(), details.timeZone)),
    defaultTolerancePct: DEFAULT_TOLERANCE_PCT,
    version: 0,
    syncVersion: 0,
  };
  const admin = { ...codeAttributes, email: adminEmail, displayName: adminName, role: 'admin' };

  await runInTransaction(async (transaction) => {
    const company = await Company.create(attributes, { transaction });
    const version = await incrementVersion({ companyId: company.id, transaction });
    const context = { companyId: company.id, transaction, version };
    await company.update({ version }, { transaction });
    for (const product of createDefaultProducts(company.language)) {
      await saveProduct(context, product);
    }
    await createUser(context, admin);
  });
  process.stdout.write(`Created ${details.name}\n`);
  printOneTimeCode(adminEmail, code);
});
