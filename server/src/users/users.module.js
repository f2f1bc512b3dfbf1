import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { InvitationEmailWorker } from './invitationEmail.worker.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

/** User administration and invitations. */
@Module({
  imports: [JobsModule, MailModule],
  controllers: [UsersController],
  providers: [UsersService, InvitationEmailWorker],
})
export class UsersModule {}
