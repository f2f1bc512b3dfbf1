import { Column, DataType } from 'sequelize-typescript';

/**
 * @param {string | number | null} value A NUMERIC or BIGINT value, which the driver returns as text.
 * @returns {number | null}
 */
export const toNumber = (value) => (value === null ? null : Number(value));

/**
 * @param {Date | string | null} value
 * @returns {string | null} ISO 8601 in UTC, with milliseconds.
 */
export const toTimestamp = (value) => (value === null ? null : new Date(value).toISOString());

/**
 * @param {typeof import('sequelize').Model} model
 * @param {object} row Values by attribute name. Other keys are ignored.
 * @returns {object} Values by column name, as `json_populate_record` takes them.
 */
export const toColumns = (model, row) => {
  const columns = {};
  for (const { field, fieldName } of Object.values(model.getAttributes())) {
    columns[field] = row[fieldName];
  }
  return columns;
};

const NumberColumn = (type) =>
  Column({
    type,
    get(attributeName) {
      return toNumber(this.getDataValue(attributeName) ?? null);
    },
  });

/** @returns {PropertyDecorator} A NUMERIC column that a model instance returns as a number. */
export const DecimalColumn = () => NumberColumn(DataType.DECIMAL);

/** @returns {PropertyDecorator} A BIGINT column that a model instance returns as a number. */
export const VersionColumn = () => NumberColumn(DataType.BIGINT);

/** @returns {PropertyDecorator} A UUID primary key, generated unless the client supplies it. */
export const IdColumn = () =>
  Column({ type: DataType.UUID, primaryKey: true, defaultValue: DataType.UUIDV4 });
