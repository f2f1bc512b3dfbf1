import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn } from '../database/columns.js';

/** A size or grade of a product, with the weight of its empty crate. */
@Table({ tableName: 'product_sizes' })
export class ProductSize extends Model {
  @Column({ type: DataType.UUID, primaryKey: true }) productId;

  @IdColumn() id;

  @Column(DataType.TEXT) label;

  @DecimalColumn() crateWeightKg;

  @Column(DataType.INTEGER) sortIndex;
}
