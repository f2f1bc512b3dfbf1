import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { NoticesModule } from '../notices/notices.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';

/** Sign-in, and the guard of every route. */
@Module({
  imports: [NoticesModule],
  controllers: [AuthController],
  providers: [AuthService, { provide: APP_GUARD, useClass: AuthGuard }],
})
export class AuthModule {}
