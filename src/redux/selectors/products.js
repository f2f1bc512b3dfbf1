import { createSelector } from '@reduxjs/toolkit';

/** @import { Product } from '@kantari/core' */
/** @import { RootState } from '../rootReducer' */

/** @type {(state: RootState) => Record<string, Product>} */
export const selectProductsById = (state) => state.products;

/**
 * In catalogue order, inactive products included.
 * @type {(state: RootState) => Product[]}
 */
export const selectProducts = createSelector([selectProductsById], (productsById) =>
  Object.values(productsById).sort((a, b) => a.sortIndex - b.sortIndex),
);
