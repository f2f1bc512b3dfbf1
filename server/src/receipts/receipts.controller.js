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

/** @import { CorrectionInput, Receipt, ReceiptInput, ReviewInput, User } from '@kantari/core' */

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

  /**
   * @param {User} user
   * @param {ReceiptInput} input
   * @returns {Promise<Receipt>}
   */
  @Post('receipts')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), Body({ schema: receiptInputSchema }))
  issueReceipt(user, input) {
    return this.receipts.issueReceipt(user, input);
  }

  /**
   * @param {User} user
   * @param {CorrectionInput} input
   * @returns {Promise<Receipt>}
   */
  @Post('corrections')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), Body({ schema: correctionInputSchema }))
  correctReceipt(user, input) {
    return this.receipts.correctReceipt(user, input);
  }

  /**
   * @param {User} user
   * @param {string} id
   * @param {{id: string}} input
   * @returns {Promise<Receipt>}
   */
  @Post('receipts/:id/resend')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: resendInputSchema }))
  resendReceipt(user, id, input) {
    return this.receipts.resendReceipt(user, id, input);
  }

  /**
   * @param {User} user
   * @param {string} id
   * @param {ReviewInput} input
   * @returns {Promise<Receipt>}
   */
  @Post('receipts/:id/review')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: reviewInputSchema }))
  reviewReceipt(user, id, input) {
    return this.receipts.reviewReceipt(user, id, input);
  }

  /**
   * @param {User} user
   * @param {string} id
   * @param {{revision: number}} input
   * @returns {Promise<Receipt>}
   */
  @Post('receipts/:id/share')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: shareInputSchema }))
  markShared(user, id, input) {
    return this.receipts.markShared(user, id, input);
  }

  /**
   * @param {User} user
   * @param {string} id
   * @param {{checksum: string}} input
   * @returns {Promise<Receipt>}
   */
  @Post('receipts/:id/lost-photo')
  @Responds(receiptSchema)
  @Bind(CurrentUser(), ReceiptId(), Body({ schema: photoReferenceSchema }))
  markPhotoLost(user, id, input) {
    return this.receipts.markPhotoLost(user, id, input);
  }

  /**
   * @param {User} user
   * @param {string} id
   * @returns {Promise<StreamableFile>}
   */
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
