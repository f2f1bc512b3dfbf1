import * as core from '@kantari/core';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import * as z from 'zod';

import { setupStepsInputSchema } from '../companies/companies.controller.js';
import { userListSchema, userStatusInputSchema } from '../users/users.controller.js';
import { apiErrorSchema } from './apiError.js';

// These names become the names of the app's API types.
const SCHEMAS_BY_NAME = {
  ActivationInput: core.activationInputSchema,
  ApiError: apiErrorSchema,
  Company: core.companySchema,
  CompanyInput: core.companyInputSchema,
  Correction: core.correctionSchema,
  CorrectionInput: core.correctionInputSchema,
  ImportReport: core.importReportSchema,
  InvitationInput: core.invitationInputSchema,
  LoginInput: core.loginInputSchema,
  Notice: core.noticeSchema,
  PasswordInput: core.passwordInputSchema,
  PhotoReference: core.photoReferenceSchema,
  PhotoUploadResult: core.photoUploadResultSchema,
  Producer: core.producerSchema,
  ProducerChange: core.producerChangeSchema,
  ProducerChangeResult: core.producerChangeResultSchema,
  ProducerFields: core.producerFieldsSchema,
  Product: core.productSchema,
  ProductInput: core.productInputSchema,
  ProductSize: core.sizeSchema,
  Reading: core.readingSchema,
  Receipt: core.receiptSchema,
  ReceiptInput: core.receiptInputSchema,
  ReceiptSnapshot: core.receiptSchema.shape.snapshot,
  ResendInput: core.resendInputSchema,
  ReviewInput: core.reviewInputSchema,
  Session: core.sessionSchema,
  SetupStepsInput: setupStepsInputSchema,
  ShareInput: core.shareInputSchema,
  SyncPage: core.syncPageSchema,
  User: core.userSchema,
  UserList: userListSchema,
  UserStatusInput: userStatusInputSchema,
  Weighing: core.weighingSchema,
  WeighingValues: core.weighingValuesSchema,
};

/**
 * @param {import('@nestjs/common').INestApplication} app
 * @returns {import('@nestjs/swagger').OpenAPIObject} Derived from the validation schemas.
 */
export const createOpenApiDocument = (app) => {
  const registry = z.registry();
  for (const [id, schema] of Object.entries(SCHEMAS_BY_NAME)) registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, {
    target: 'openapi-3.0',
    io: 'input',
    uri: getSchemaPath,
  });
  // `$id` is not an OpenAPI 3.0 keyword.
  const components = Object.fromEntries(
    Object.entries(schemas).map(([name, { $id, ...schema }]) => [name, schema]),
  );

  const description = new DocumentBuilder()
    .setTitle('Kantari API')
    .setDescription('Accounts, sync, receipts and scale photos. Weights are in kilograms.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      schema: { $ref: getSchemaPath('ApiError') },
    })
    .build();

  return SwaggerModule.createDocument(app, description, {
    operationIdFactory: (_, methodName) => methodName,
    standardSchemaConverter: (schema) =>
      registry.has(schema)
        ? { schema: { $ref: getSchemaPath(registry.get(schema).id) }, components }
        : undefined,
  });
};
