import moment from 'moment-timezone';
import * as z from 'zod';

import { LANGUAGES, SETUP_STEPS } from '../enums.js';
import {
  codeSchema,
  daySchema,
  idSchema,
  nameSchema,
  textSchema,
  tolerancePctSchema,
  vatSchema,
  versionSchema,
} from './fields.js';

const timeZoneSchema = z
  .string()
  .refine(
    (name) => /^[\w/+-]+$/.test(name) && moment.tz.zone(name) !== null,
    'Expected an IANA time zone name',
  );

export const companyInputSchema = z.object({
  name: nameSchema,
  vat: vatSchema,
  taxOffice: textSchema,
  address: textSchema,
  phone: codeSchema.nullable(),
  language: z.enum(LANGUAGES),
  seasonStart: daySchema,
  defaultTolerancePct: tolerancePctSchema,
});

/** @typedef {z.infer<typeof companySchema>} Company */
export const companySchema = z.object({
  id: idSchema,
  ...companyInputSchema.shape,
  timeZone: timeZoneSchema,
  completedSetupSteps: z.array(z.enum(SETUP_STEPS)),
  version: versionSchema,
});
