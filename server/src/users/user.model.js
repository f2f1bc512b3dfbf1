import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { IdColumn } from '../database/columns.js';

/** An account. It has a password, or an invitation whose one-time code leads to one. */
@Table({ tableName: 'users' })
export class User extends Model {
  @IdColumn() uid;

  @Column(DataType.UUID) companyId;

  @Column(DataType.TEXT) email;

  @Column(DataType.TEXT) displayName;

  @Column(DataType.TEXT) role;

  @Column(DataType.BOOLEAN) active;

  @Column(DataType.TEXT) passwordHash;

  /** Identifies the latest invitation, so that the email job of an earlier one is dropped. */
  @Column(DataType.UUID) invitationId;

  @Column(DataType.TEXT) codeHash;

  @Column(DataType.DATE) codeExpiresAt;
}
