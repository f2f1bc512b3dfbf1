import { Column, DataType, Model, Table } from 'sequelize-typescript';

/** The failed sign-ins of one email address from one IP address, counted until `expiresAt`. */
@Table({ tableName: 'login_failures' })
export class LoginFailure extends Model {
  @Column({ type: DataType.TEXT, primaryKey: true }) email;

  @Column({ type: DataType.TEXT, primaryKey: true }) ipAddress;

  @Column(DataType.INTEGER) failureCount;

  @Column(DataType.DATE) expiresAt;
}
