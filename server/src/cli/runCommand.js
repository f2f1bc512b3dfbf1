import { ConnectionError } from 'sequelize';

const describeFailure = (error) =>
  error instanceof ConnectionError
    ? `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.parent.code}`
    : error.message;

/**
 * Runs the body of an entry point. A failure prints its message and exits with status 1.
 * @param {() => Promise<void>} command
 * @returns {Promise<void>}
 */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeFailure(error)}\n`, () => process.exit(1));
  }
};
