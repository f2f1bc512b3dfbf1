import { Column, DataType, Model, Table } from 'sequelize-typescript';

import { DecimalColumn, IdColumn, VersionColumn } from '../database/columns.js';

/** A buyer of produce. Every other record belongs to exactly one company. */
@Table({ tableName: 'companies' })
export class Company extends Model {
  @IdColumn() id;

  @Column(DataType.TEXT) name;

  @Column(DataType.TEXT) vat;

  @Column(DataType.TEXT) taxOffice;

  @Column(DataType.TEXT) address;

  @Column(DataType.TEXT) phone;

  @Column(DataType.TEXT) language;

  @Column(DataType.TEXT) timeZone;

  @Column(DataType.DATEONLY) seasonStart;

  @DecimalColumn() defaultTolerancePct;

  @Column(DataType.ARRAY(DataType.TEXT)) completedSetupSteps;

  /** The version at which the fields above last changed. */
  @VersionColumn() version;

  /** The highest version given to any record of the company. */
  @VersionColumn() syncVersion;
}
