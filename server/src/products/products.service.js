import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { createIdConflictError } from '../http/apiError.js';
import { Product } from './product.model.js';
import { findProducts, saveProduct } from './products.store.js';

/** @import * as core from '@kantari/core' */
/** @import * as z from 'zod' */

/** Maintains a company's catalogue. */
@Injectable()
@Dependencies(TransactionsService)
export class ProductsService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string} id
   * @param {z.infer<typeof core.productInputSchema>} input
   * @returns {Promise<core.Product>}
   */
  putProduct({ companyId }, id, input) {
    return this.transactions.write(companyId, async (context) => {
      const { transaction } = context;
      const stored = await Product.findByPk(id, { transaction });
      if (stored && stored.companyId !== companyId) throw createIdConflictError('Product', id);

      // Products are never deleted, so their count is the next free index.
      const sortIndex =
        stored?.sortIndex ?? (await Product.count({ where: { companyId }, transaction }));
      await saveProduct(context, { ...input, id, sortIndex });
      const [product] = await findProducts(context, { id });
      return product;
    });
  }
}
