/** An error that the app can explain: `code` selects the text that the user sees. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{status?: number | null, cause?: unknown}} [details] `status` is the HTTP status.
   */
  constructor(code, message, { status = null, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
  }
}
