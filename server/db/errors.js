// Socket errors, then SQLSTATEs: connection exception, shutdown or startup, too many connections.
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENOTFOUND|EPIPE|ETIMEDOUT|0800.|57P0[123]|53300)$/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Gateways convert their own network errors, so any other one comes from the database client. */
export function isDatabaseUnavailableError({ code, message }) {
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}

/** SQLSTATE classes 22 and 23: a value that its column or a constraint does not accept. */
export function isInvalidDataError({ code }) {
  return /^2[23]/.test(code);
}
