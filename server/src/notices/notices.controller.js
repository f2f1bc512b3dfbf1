import { idSchema } from '@kantari/core';
import { Bind, Controller, Delete, Dependencies, Param } from '@nestjs/common';

import { CurrentUser, RequirePermission, RespondsWithoutContent } from '../http/decorators.js';
import { NoticesService } from './notices.service.js';

/** Dismissal of notices. Admins read them through sync. */
@Controller('admin/notices')
@RequirePermission('administer')
@Dependencies(NoticesService)
export class NoticesController {
  constructor(notices) {
    this.notices = notices;
  }

  /**
   * @param {import('@kantari/core').User} user
   * @param {string} id
   * @returns {Promise<void>}
   */
  @Delete(':id')
  @RespondsWithoutContent()
  @Bind(CurrentUser(), Param('id', { schema: idSchema }))
  dismissNotice(user, id) {
    return this.notices.dismissNotice(user, id);
  }
}
