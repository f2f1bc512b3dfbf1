import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { IdColumn } from '../database/columns.js';

/** A phone that has signed in to a company. */
@Table({ tableName: 'devices' })
export class Device extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) companyId;

  /** The `deviceId` that the app sends at sign-in. */
  @Column(DataType.TEXT) hardwareId;

  @Column(DataType.TEXT) name;

  /** Starts the provisional receipt numbers of this phone. Unique in the company. */
  @Column(DataType.TEXT) prefix;
}
