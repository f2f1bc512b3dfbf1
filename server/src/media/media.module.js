import { Module } from '@nestjs/common';

import { MediaService } from './media.service.js';

/** The media directory. */
@Module({ providers: [MediaService], exports: [MediaService] })
export class MediaModule {}
