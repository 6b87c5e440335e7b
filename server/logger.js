import pino from 'pino';

// Database and HTTP errors carry row values, headers and request bodies in other properties.
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
