import { idSchema, productInputSchema, productSchema } from '@kantari/core';
import { Bind, Body, Controller, Dependencies, Param, Put } from '@nestjs/common';

import { CurrentUser, RequirePermission, Responds } from '../http/decorators.js';
import { ProductsService } from './products.service.js';

/** @import { Product, User } from '@kantari/core' */
/** @import * as z from 'zod' */

/** Products with their sizes. Phones read them through sync. */
@Controller('admin/products')
@RequirePermission('administer')
@Dependencies(ProductsService)
export class ProductsController {
  constructor(products) {
    this.products = products;
  }

  /**
   * @param {User} user
   * @param {string} id
   * @param {z.infer<typeof productInputSchema>} input
   * @returns {Promise<Product>}
   */
  @Put(':id')
  @Responds(productSchema)
  @Bind(CurrentUser(), Param('id', { schema: idSchema }), Body({ schema: productInputSchema }))
  putProduct(user, id, input) {
    return this.products.putProduct(user, id, input);
  }
}
