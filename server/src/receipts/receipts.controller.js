import {
  correctionInputSchema,
  idSchema,
  photoReferenceSchema,
  receiptInputSchema,
  receiptSchema,
  resendInputSchema,
  reviewInputSchema,
  shareInputSchema,
} from '@kantari/core';
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  StreamableFile,
} from '@nestjs/common';

import { CurrentUser, RequirePermission, Responds, RespondsWithFile } from '../http/decorators.js';
import { ReceiptPdfService } from './receiptPdf.service.js';
import { ReceiptsService } from './receipts.service.js';

const ReceiptId = () => Param('id', { schema: idSchema });

/** Receipts and their corrections. Phones read receipts through sync. */
@Controller()
@RequirePermission('weigh')
@Dependencies(ReceiptsService, ReceiptPdfService)
export class ReceiptsController {
  constructor(receipts, pdfs) {
    this.receipts = receipts;
    this.pdfs = pdfs;
  }

  @Post('receipts')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), Body({ schema: receiptInputSchema }))
  issueReceipt(user, input) {
    return this.receipts.issueReceipt(user, input);
  }

  @Post('corrections')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), Body({ schema: correctionInputSchema }))
  correctReceipt(user, input) {
    return this.receipts.correctReceipt(user, input);
  }

  @Post('receipts/:id/resend')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: resendInputSchema }))
  resendReceipt(user, id, input) {
    return this.receipts.resendReceipt(user, id, input);
  }

  @Post('receipts/:id/review')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: reviewInputSchema }))
  reviewReceipt(user, id, input) {
    return this.receipts.reviewReceipt(user, id, input);
  }

  @Post('receipts/:id/share')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: shareInputSchema }))
  markShared(user, id, input) {
    return this.receipts.markShared(user, id, input);
  }

  @Post('receipts/:id/lost-photo')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: photoReferenceSchema }))
  markPhotoLost(user, id, input) {
    return this.receipts.markPhotoLost(user, id, input);
  }

  @Get('receipts/:id/pdf')
  @RequirePermission('view')
  @RespondsWithFile('application/pdf')
  @Bind(CurrentUser(), ReceiptId())
  async downloadPdf(user, id) {
    const { fileName, content } = await this.pdfs.getPdf(user, id);
    return new StreamableFile(content, {
      type: 'application/pdf',
      disposition: `inline; filename="${fileName}"`,
    });
  }
}
