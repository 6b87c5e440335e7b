import { STATUS_CODES } from 'node:http';

/** An error response. `code` is from USPS's error list, or the HTTP status where it has none. */
export class Refusal extends Error {
  constructor(code, detail, status = 400) {
    super(detail);
    Object.assign(this, { code, status });
  }
}

export function refuseIf(condition, code, detail) {
  if (condition) throw new Refusal(code, detail);
}

export function parseRequest(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Refusal('400', `OASValidation: ${path.join('.')}: ${message}`);
}

export function buildErrorBody({ status, code, message }) {
  const error = { status: String(status), code, title: STATUS_CODES[status], detail: message };
  return { apiVersion: 'v3', error: { code: String(status), message, errors: [error] } };
}

export function sendRefusal(error, request, response, next) {
  if (error instanceof Refusal) {
    response.status(error.status).json(buildErrorBody(error));
  } else {
    next(error);
  }
}

const STATUSES_BY_FAULT_MODE = { fail: 500, reject: 400, busy: 429 };

export function sendFault(response, mode) {
  const status = STATUSES_BY_FAULT_MODE[mode];
  const message = `Injected fault: ${mode}`;
  response.status(status).json(buildErrorBody({ status, code: String(status), message }));
}
