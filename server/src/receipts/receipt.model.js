import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn, VersionColumn } from '../database/columns.js';

/** An issued receipt at its latest revision. */
@Table({ tableName: 'receipts' })
export class Receipt extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) companyId;

  @Column(DataType.INTEGER) year;

  @Column(DataType.INTEGER) number;

  @Column(DataType.TEXT) provisionalNumber;

  @Column(DataType.UUID) producerId;

  @Column(DataType.UUID) productId;

  @Column(DataType.UUID) sizeId;

  @Column(DataType.UUID) operatorUid;

  @Column(DataType.TEXT) operatorName;

  @Column(DataType.TEXT) senderName;

  @Column(DataType.BOOLEAN) isAuthorDisabled;

  @Column(DataType.TEXT) transporter;

  @Column(DataType.TEXT) transportPlate;

  @DecimalColumn() expectedKg;

  @DecimalColumn() netTotalKg;

  @Column(DataType.TEXT) docType;

  @Column(DataType.TEXT) note;

  @Column(DataType.JSONB) snapshot;

  @Column(DataType.INTEGER) revision;

  @Column(DataType.BOOLEAN) isVoid;

  @Column(DataType.JSONB) review;

  @Column(DataType.INTEGER) sharedRevision;

  /** Identifies the latest queued email, so that the job of an earlier one changes nothing. */
  @Column(DataType.UUID) emailId;

  @Column(DataType.TEXT) emailState;

  @Column(DataType.DATE) sentAt;

  @Column(DataType.TEXT) sentTo;

  @Column(DataType.DATE) createdAt;

  @Column(DataType.DATE) issuedAt;

  @Column(DataType.DATEONLY) issuedOn;

  @Column(DataType.DATE) receivedAt;

  /** Distinguishes a replay from other content under the same id. */
  @Column(DataType.TEXT) inputHash;

  /** Lets sync size a page without reading the weighings. */
  @Column(DataType.INTEGER) weighingCount;

  @VersionColumn() version;
}
