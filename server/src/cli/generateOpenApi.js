import { writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';

import { AppModule } from '../app.module.js';
import { createOpenApiDocument } from '../http/openApi.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

// Preview mode instantiates no provider, so it needs neither settings nor a database.
const app = await NestFactory.create(AppModule.register({}), { preview: true, logger: ['error'] });
await writeFile(OUTPUT_URL, `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`);
await app.close();
