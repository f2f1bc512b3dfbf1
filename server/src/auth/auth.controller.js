import {
  activationInputSchema,
  loginInputSchema,
  passwordInputSchema,
  sessionSchema,
} from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';

import {
  CurrentSession,
  IpAddress,
  Public,
  RequirePermission,
  Responds,
  RespondsWithoutContent,
} from '../http/decorators.js';
import { AuthService } from './auth.service.js';

/** @import * as z from 'zod' */
/** @import { ActiveSession, NewSession } from './sessions.store.js' */

/** Sessions and passwords. No route creates an account. */
@Controller('auth')
@Dependencies(AuthService)
export class AuthController {
  constructor(auth) {
    this.auth = auth;
  }

  /**
   * @param {z.infer<typeof loginInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<NewSession>}
   */
  @Post('login')
  @Public()
  @Responds(sessionSchema)
  @Bind(Body({ schema: loginInputSchema }), IpAddress())
  logIn(input, ipAddress) {
    return this.auth.logIn(input, ipAddress);
  }

  /**
   * @param {z.infer<typeof activationInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<NewSession>}
   */
  @Post('activate')
  @Public()
  @Responds(sessionSchema)
  @Bind(Body({ schema: activationInputSchema }), IpAddress())
  activateAccount(input, ipAddress) {
    return this.auth.activateAccount(input, ipAddress);
  }

  /**
   * @param {ActiveSession} session
   * @param {z.infer<typeof passwordInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<void>}
   */
  @Post('password')
  @RequirePermission('view')
  @RespondsWithoutContent()
  @Bind(CurrentSession(), Body({ schema: passwordInputSchema }), IpAddress())
  changePassword(session, input, ipAddress) {
    return this.auth.changePassword(session, input, ipAddress);
  }

  /**
   * @param {ActiveSession} session
   * @returns {Promise<void>}
   */
  @Post('logout')
  @RequirePermission('view')
  @RespondsWithoutContent()
  @Bind(CurrentSession())
  logOut(session) {
    return this.auth.logOut(session);
  }
}
