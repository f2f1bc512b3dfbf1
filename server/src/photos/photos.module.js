import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.js';
import { ReceiptsModule } from '../receipts/receipts.module.js';
import { PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

/** Scale photos. */
@Module({
  imports: [MediaModule, ReceiptsModule],
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule {}
