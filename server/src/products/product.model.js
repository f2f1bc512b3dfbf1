import { Column, DataType, HasMany, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn, VersionColumn } from '../database/columns.js';
import { ProductSize } from './productSize.model.js';

/** A kind of produce. A change of its sizes changes its version. */
@Table({ tableName: 'products' })
export class Product extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) companyId;

  @Column(DataType.TEXT) name;

  @DecimalColumn() tolerancePct;

  @Column(DataType.TEXT) accountingCode;

  @Column(DataType.BOOLEAN) active;

  @Column(DataType.INTEGER) sortIndex;

  @VersionColumn() version;

  @HasMany(() => ProductSize, 'productId') sizes;
}
