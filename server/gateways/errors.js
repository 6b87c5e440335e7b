/** A failed call to an outside service. `message` is logged, so it holds no user data. */
export class GatewayError extends Error {
  name = 'GatewayError';

  /**
   * @param {string} message
   * @param {object} details
   * @param {'usps' | 'payments' | 'ebay' | 'storeBilling' | 'mail'} details.service
   * @param {'rejected' | 'busy' | 'unknown'} details.kind `rejected`: refused, with no effect.
   *   `busy`: over quota, with no effect. `unknown`: timeout or 5xx; it may have taken effect.
   * @param {string} [details.code] The reason, in our vocabulary.
   * @param {number} [details.retryAfterSeconds]
   */
  constructor(message, { service, kind, code, retryAfterSeconds }) {
    super(message);
    Object.assign(this, { service, kind, code, retryAfterSeconds });
  }
}
