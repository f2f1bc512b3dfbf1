import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn } from '../database/columns.js';

/** An entry of a receipt's correction log. It is never changed or deleted. */
@Table({ tableName: 'corrections' })
export class Correction extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) receiptId;

  @Column(DataType.INTEGER) fromRevision;

  @Column(DataType.TEXT) kind;

  @Column(DataType.UUID) weighingId;

  @DecimalColumn() oldKg;

  @DecimalColumn() newKg;

  @Column(DataType.JSONB) oldValues;

  @Column(DataType.JSONB) newValues;

  @Column(DataType.TEXT) reason;

  @Column(DataType.UUID) byUid;

  @Column(DataType.TEXT) byName;

  @Column(DataType.TEXT) senderName;

  @Column(DataType.DATE) at;

  /** Distinguishes a replay from other content under the same id. */
  @Column(DataType.TEXT) inputHash;
}
