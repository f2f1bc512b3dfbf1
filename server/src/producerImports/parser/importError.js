/** A fault of the whole file. `code` is the API's error code. */
export class ImportError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
