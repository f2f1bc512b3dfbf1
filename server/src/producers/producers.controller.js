import { producerChangeResultSchema, producerChangeSchema } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { ProducersService } from './producers.service.js';

/** Producer changes. Phones read producers through sync. */
@Controller('producers')
@RequirePermission('weigh')
@Dependencies(ProducersService)
export class ProducersController {
  constructor(producers) {
    this.producers = producers;
  }

  @Post()
  @Responds(producerChangeResultSchema)
  @Bind(CurrentUser(), Body({ schema: producerChangeSchema }))
  changeProducer(user, change) {
    return this.producers.changeProducer(user, change);
  }
}
