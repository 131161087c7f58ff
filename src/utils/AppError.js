/** An expected failure. Screens translate `code`; `details` holds the values of that message. */
export class AppError extends Error {
  constructor(code, message, { cause, details = {} } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
