import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { IdColumn, VersionColumn } from '../database/columns.js';

/** A seller of produce. It is live unless it is deleted or an alias. */
@Table({ tableName: 'producers', timestamps: true, createdAt: false })
export class Producer extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) companyId;

  @Column(DataType.TEXT) name;

  /** Unique among the live producers of the company. */
  @Column(DataType.TEXT) vat;

  @Column(DataType.TEXT) taxOffice;

  @Column(DataType.TEXT) address;

  @Column(DataType.TEXT) email;

  @Column(DataType.TEXT) phone;

  @Column(DataType.TEXT) plate;

  @Column(DataType.TEXT) vatStatus;

  @Column(DataType.TEXT) accountingCode;

  @Column({ type: DataType.BOOLEAN, defaultValue: false }) archived;

  @Column({ type: DataType.BOOLEAN, defaultValue: false }) deleted;

  /** The canonical producer, which is never an alias itself. */
  @Column(DataType.UUID) aliasOfId;

  @VersionColumn() version;
}
