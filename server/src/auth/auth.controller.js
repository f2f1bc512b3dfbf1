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

/** Sessions and passwords. No route creates an account. */
@Controller('auth')
@Dependencies(AuthService)
export class AuthController {
  constructor(auth) {
    this.auth = auth;
  }

  @Post('login')
  @Public()
  @Responds(sessionSchema)
  @Bind(Body({ schema: loginInputSchema }), IpAddress())
  logIn(input, ipAddress) {
    return this.auth.logIn(input, ipAddress);
  }

  @Post('activate')
  @Public()
  @Responds(sessionSchema)
  @Bind(Body({ schema: activationInputSchema }), IpAddress())
  activateAccount(input, ipAddress) {
    return this.auth.activateAccount(input, ipAddress);
  }

  @Post('password')
  @RequirePermission('view')
  @RespondsWithoutContent()
  @Bind(CurrentSession(), Body({ schema: passwordInputSchema }), IpAddress())
  changePassword(session, input, ipAddress) {
    return this.auth.changePassword(session, input, ipAddress);
  }

  @Post('logout')
  @RequirePermission('view')
  @RespondsWithoutContent()
  @Bind(CurrentSession())
  logOut(session) {
    return this.auth.logOut(session);
  }
}
