import { importOptionsSchema, importReportSchema, LIMITS } from '@kantari/core';
import { Bind, Controller, Dependencies, Post, Query } from '@nestjs/common';

import {
  AcceptsFile,
  CurrentUser,
  RequirePermission,
  Responds,
  UploadedBytes,
} from '../http/decorators.js';
import { ProducerImportsService } from './producerImports.service.js';

const UPLOAD_OPTIONS = {
  fieldName: 'file',
  maxBytes: LIMITS.maxImportBytes,
  errorCode: 'import_too_large',
};

/** Producer import from XLSX or CSV. */
@Controller('admin/producer-imports')
@RequirePermission('administer')
@Dependencies(ProducerImportsService)
export class ProducerImportsController {
  constructor(producerImports) {
    this.producerImports = producerImports;
  }

  @Post('preview')
  @AcceptsFile(UPLOAD_OPTIONS)
  @Responds(importReportSchema)
  @Bind(CurrentUser(), UploadedBytes(), Query({ schema: importOptionsSchema }))
  previewImport(user, bytes, options) {
    return this.producerImports.previewImport(user, bytes, options);
  }

  @Post()
  @AcceptsFile(UPLOAD_OPTIONS)
  @Responds(importReportSchema)
  @Bind(CurrentUser(), UploadedBytes(), Query({ schema: importOptionsSchema }))
  saveImport(user, bytes, options) {
    return this.producerImports.saveImport(user, bytes, options);
  }
}
