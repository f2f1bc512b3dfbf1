import { Column, DataType, Model, Table } from 'sequelize-typescript';

/** A bearer token, stored as its SHA-256. */
@Table({ tableName: 'sessions' })
export class Session extends Model {
  @Column({ type: DataType.TEXT, primaryKey: true }) tokenHash;

  @Column(DataType.UUID) userUid;

  @Column(DataType.UUID) deviceId;

  @Column(DataType.DATE) expiresAt;
}
