import { idSchema, invitationInputSchema, userSchema } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Post } from '@nestjs/common';
import * as z from 'zod';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { UsersService } from './users.service.js';

/** @import { User } from '@kantari/core' */

export const userListSchema = z.object({ users: z.array(userSchema) });
export const userStatusInputSchema = userSchema.pick({ active: true });

/** The accounts of a company, of every role. */
@Controller('admin/operators')
@RequirePermission('administer')
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  /**
   * @param {User} user
   * @returns {Promise<{users: User[]}>}
   */
  @Get()
  @Responds(userListSchema)
  @Bind(CurrentUser())
  listUsers(user) {
    return this.users.listUsers(user);
  }

  /**
   * @param {User} user
   * @param {z.infer<typeof invitationInputSchema>} input
   * @returns {Promise<User>}
   */
  @Post()
  @Responds(userSchema)
  @Bind(CurrentUser(), Body({ schema: invitationInputSchema }))
  inviteUser(user, input) {
    return this.users.inviteUser(user, input);
  }

  /**
   * @param {User} user
   * @param {string} uid
   * @param {{active: boolean}} input
   * @returns {Promise<User>}
   */
  @Patch(':uid')
  @Responds(userSchema)
  @Bind(CurrentUser(), Param('uid', { schema: idSchema }), Body({ schema: userStatusInputSchema }))
  setUserActive(user, uid, { active }) {
    return this.users.setUserActive(user, uid, active);
  }
}
