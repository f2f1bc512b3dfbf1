import { idSchema, photoReferenceSchema, readingSchema } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Param, Post } from '@nestjs/common';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { ReadingService } from './reading.service.js';

/** Reading of an uploaded photo. The weighing in the path need not exist yet. */
@Controller()
@RequirePermission('weigh')
@Dependencies(ReadingService)
export class ReadingController {
  constructor(reading) {
    this.reading = reading;
  }

  /**
   * @param {import('@kantari/core').User} user
   * @param {{checksum: string}} input
   * @returns {Promise<{readKg: number | null, confidence: number}>}
   */
  @Post('weighings/:id/read')
  @Responds(readingSchema)
  @Bind(CurrentUser(), Body({ schema: photoReferenceSchema }), Param('id', { schema: idSchema }))
  readPhoto(user, { checksum }) {
    return this.reading.readPhoto(user, checksum);
  }
}
