/**
 * A failure to show to the user. `userMessage` comes from the server; without one, the app shows
 * the string `errors.CODE` of the `common` namespace, or of the namespace in "NAMESPACE:CODE".
 */
export class AppError extends Error {
  name = 'AppError';

  constructor(code, { userMessage, status, fields, body } = {}) {
    super(`Operation failed with code ${code}`);
    Object.assign(this, { code, userMessage, status, fields, body });
  }
}
