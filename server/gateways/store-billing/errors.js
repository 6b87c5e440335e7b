import { GatewayError } from '../errors.js';

/** @param {'invalid_receipt' | 'expired_receipt' | 'credentials_refused'} code */
export function createRejection(code, message) {
  return new GatewayError(message, { service: 'storeBilling', kind: 'rejected', code });
}

export function assertReceipt(condition, message) {
  if (!condition) throw createRejection('invalid_receipt', message);
}
