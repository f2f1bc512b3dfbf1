import { syncPageSchema } from '@kantari/core';
import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import * as z from 'zod';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { SyncService } from './sync.service.js';

/** @import { SyncPage, User } from '@kantari/core' */

const syncQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

/** The pull side of sync. */
@Controller('sync')
@RequirePermission('view')
@Dependencies(SyncService)
export class SyncController {
  constructor(sync) {
    this.sync = sync;
  }

  /**
   * @param {User} user
   * @param {{since: number}} query
   * @returns {Promise<SyncPage>}
   */
  @Get()
  @Responds(syncPageSchema)
  @Bind(CurrentUser(), Query({ schema: syncQuerySchema }))
  getSyncPage(user, { since }) {
    return this.sync.getPage(user, since);
  }
}
