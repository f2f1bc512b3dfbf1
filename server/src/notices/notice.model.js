import { BelongsTo, Column, DataType, Model, Table } from 'sequelize-typescript';

import { Device } from '../auth/device.model.js';
import { IdColumn } from '../database/columns.js';
import { User } from '../users/user.model.js';

/** Unsent work on a disabled user's phone. */
@Table({ tableName: 'notices', timestamps: true, updatedAt: false })
export class Notice extends Model {
  @IdColumn() id;

  @Column(DataType.UUID) companyId;

  @Column(DataType.UUID) userUid;

  @Column(DataType.UUID) deviceId;

  @Column(DataType.INTEGER) pendingCount;

  @Column({ type: DataType.BOOLEAN, defaultValue: false }) isDismissed;

  @BelongsTo(() => User, 'userUid') user;

  @BelongsTo(() => Device, 'deviceId') device;
}
