import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn } from '../database/columns.js';

/** One bin of a receipt, with its corrections applied. */
@Table({ tableName: 'weighings' })
export class Weighing extends Model {
  @Column({ type: DataType.UUID, primaryKey: true }) receiptId;

  @IdColumn() id;

  @Column(DataType.INTEGER) seq;

  @DecimalColumn() grossKg;

  @Column(DataType.INTEGER) crates;

  @DecimalColumn() crateWeightKg;

  @DecimalColumn() containerTareKg;

  @DecimalColumn() tareKg;

  @DecimalColumn() netKg;

  @Column(DataType.TEXT) photoChecksum;

  @Column(DataType.BOOLEAN) isPhotoStored;

  @Column(DataType.BOOLEAN) isPhotoLost;

  @DecimalColumn() readKg;

  @Column(DataType.DOUBLE) readConfidence;

  @Column(DataType.TEXT) readState;

  @Column(DataType.BOOLEAN) isReadingReplaced;

  @Column(DataType.DATE) confirmedAt;
}
