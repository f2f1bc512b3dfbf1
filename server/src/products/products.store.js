import { Product } from './product.model.js';
import { ProductSize } from './productSize.model.js';

/** @import { ReadContext, WriteContext } from '../database/transactions.service.js' */

const serializeProduct = (product) => {
  const { companyId, sizes, ...fields } = product.get();
  return {
    ...fields,
    unit: 'kg',
    sizes: sizes.map(({ id, label, crateWeightKg }) => ({ id, label, crateWeightKg })),
  };
};

/**
 * @param {ReadContext} context
 * @param {import('sequelize').WhereOptions} where
 * @returns {Promise<import('@kantari/core').Product[]>}
 */
export const findProducts = async ({ companyId, transaction }, where) => {
  const products = await Product.findAll({
    where: { ...where, companyId },
    include: 'sizes',
    order: ['sortIndex', ['sizes', 'sortIndex']],
    transaction,
  });
  return products.map(serializeProduct);
};

/**
 * Creates or replaces a product with its sizes.
 * @param {WriteContext} context
 * @param {Omit<import('@kantari/core').Product, 'unit' | 'version'>} product
 * @returns {Promise<void>}
 */
export const saveProduct = async ({ companyId, version, transaction }, { sizes, ...fields }) => {
  const productId = fields.id;
  const [product] = await Product.findOrBuild({ where: { id: productId, companyId }, transaction });
  await product.set({ ...fields, version }).save({ transaction });
  await ProductSize.destroy({ where: { productId }, transaction });
  await ProductSize.bulkCreate(
    sizes.map((size, sortIndex) => ({ ...size, productId, sortIndex })),
    { transaction },
  );
};
