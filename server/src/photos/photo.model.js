import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn } from '../database/columns.js';

/** A stored scale photo and its reading. The row exists only after the file is durable. */
@Table({ tableName: 'photos' })
export class Photo extends Model {
  @Column({ type: DataType.UUID, primaryKey: true }) companyId;

  /** SHA-256 of the bytes as uploaded. */
  @Column({ type: DataType.TEXT, primaryKey: true }) checksum;

  @DecimalColumn() readKg;

  /** Null until the photo has been read. */
  @Column(DataType.DOUBLE) readConfidence;
}
