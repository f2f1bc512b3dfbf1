import { producerChangeResultSchema, producerChangeSchema } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { ProducersService } from './producers.service.js';

/** @import { Producer, ProducerChange, User } from '@kantari/core' */

/** Producer changes. Phones read producers through sync. */
@Controller('producers')
@RequirePermission('weigh')
@Dependencies(ProducersService)
export class ProducersController {
  constructor(producers) {
    this.producers = producers;
  }

  /**
   * @param {User} user
   * @param {ProducerChange} change
   * @returns {Promise<{producers: Producer[]}>} An alias is followed by its canonical producer.
   */
  @Post()
  @Responds(producerChangeResultSchema)
  @Bind(CurrentUser(), Body({ schema: producerChangeSchema }))
  changeProducer(user, change) {
    return this.producers.changeProducer(user, change);
  }
}
