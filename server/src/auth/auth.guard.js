import { hasPermission } from '@kantari/core';
import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import * as z from 'zod';

import { ApiError } from '../http/apiError.js';
import { IS_PUBLIC_KEY, PENDING_COUNT_HEADER, PERMISSION_KEY } from '../http/decorators.js';
import { NoticesService } from '../notices/notices.service.js';
import { createAccessRevokedError } from './authErrors.js';
import { resumeSession } from './sessions.store.js';

// A malformed count must not hide the revocation from the phone.
const pendingCountSchema = z.coerce.number().pipe(z.int32()).catch(0);

/** Checks the token, `active` and the role on every route that is not marked public. */
@Injectable()
@Dependencies(Reflector, NoticesService)
export class AuthGuard {
  constructor(reflector, notices) {
    this.reflector = reflector;
    this.notices = notices;
  }

  /**
   * @param {import('@nestjs/common').ExecutionContext} context
   * @returns {Promise<true>} Rejects with a 401 or a 403.
   */
  async canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(IS_PUBLIC_KEY, targets)) return true;

    const request = context.switchToHttp().getRequest();
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const session = token ? await resumeSession(token) : null;
    if (!session) {
      throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, unknown or expired');
    }
    request.session = session;

    const { active, role } = session.user;
    if (!active) {
      const pendingCount = pendingCountSchema.parse(request.get(PENDING_COUNT_HEADER));
      if (pendingCount > 0) await this.notices.reportUnsentWork(session, pendingCount);
      throw createAccessRevokedError();
    }

    const permission = this.reflector.getAllAndOverride(PERMISSION_KEY, targets);
    if (!permission || !hasPermission(role, permission)) {
      throw new ApiError(403, 'forbidden', `role=${role} lacks permission=${permission}`);
    }
    return true;
  }
}
