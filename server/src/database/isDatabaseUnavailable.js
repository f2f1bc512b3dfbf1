import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE: connection exception, transaction rollback, insufficient resources, operator
// intervention, read-only standby, idle transaction timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

/**
 * @param {unknown} error
 * @returns {boolean} Whether the same request can succeed once the database is back.
 */
export const isDatabaseUnavailable = (error) => {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // An error without a severity comes from the socket or the driver, not from PostgreSQL.
  return error.parent.severity === undefined || TRANSIENT_SQLSTATE_PATTERN.test(error.parent.code);
};
