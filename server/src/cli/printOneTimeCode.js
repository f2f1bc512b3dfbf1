import { CODE_LIFETIME_DAYS } from '../auth/credentials.js';

/**
 * @param {string} email
 * @param {string} code
 */
export const printOneTimeCode = (email, code) => {
  process.stdout.write(
    `Email: ${email}\nOne-time code: ${code}\n` +
      `Sign in within ${CODE_LIFETIME_DAYS} days, with the code in the password field.\n`,
  );
};
