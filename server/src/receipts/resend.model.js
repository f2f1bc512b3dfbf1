import { Column, DataType, Model, Table } from 'sequelize-typescript';

/** The id of a handled resend request, kept so that its replay sends no second email. */
@Table({ tableName: 'resends' })
export class Resend extends Model {
  @Column({ type: DataType.UUID, primaryKey: true }) receiptId;

  @Column({ type: DataType.UUID, primaryKey: true }) id;
}
