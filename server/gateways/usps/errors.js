import { GatewayError } from '../errors.js';

// After any other status, such as 408 or 409, the request may still have taken effect.
const REFUSAL_STATUSES = [400, 401, 403, 404];
const REASONS_BY_STATUS = { 401: 'unauthorized', 403: 'unauthorized', 404: 'not_found' };

/** USPS error codes, grouped under the `GatewayError.code` that each becomes. */
const USPS_CODES_BY_REASON = {
  address_not_found: ['010001', '010002', '010003', '010004', '010005'],
  address_ambiguous: ['010006'],
  unknown_origin: ['160158', '160243'],
  unknown_destination: ['160159', '160244'],
  no_rates: ['030004', '030008', '030009', '030012', '030013', '030020', '160157', '160306'],
  insufficient_funds: ['100007'],
  no_tracking_status: ['150001', '150002', '150003', '150009'],
  not_found: ['160179', '160185', '160378'],
  already_cancelled: ['160186'],
  already_disputed: ['160377'],
  not_refundable: ['160174', '160184', '160277', '160301'],
};

function listUspsCodes(body) {
  return (body?.error?.errors ?? []).map(({ code }) => code);
}

/** Returns our reason for a USPS error body, or undefined when its codes are not in the table. */
export function findErrorReason(body) {
  const uspsCodes = listUspsCodes(body);
  return Object.keys(USPS_CODES_BY_REASON).find((reason) =>
    USPS_CODES_BY_REASON[reason].some((code) => uspsCodes.includes(code)),
  );
}

/** Converts a non-2xx response. USPS's own text can quote an address, so only its codes are kept. */
export function parseErrorResponse({ status, data }) {
  const uspsCodes = listUspsCodes(data).join(', ') || data?.fault?.detail?.errorcode || 'none';
  return new GatewayError(`usps responded with HTTP ${status}, error codes: ${uspsCodes}`, {
    service: 'usps',
    kind: REFUSAL_STATUSES.includes(status) ? 'rejected' : 'unknown',
    code: findErrorReason(data) ?? REASONS_BY_STATUS[status],
  });
}

/** A 2xx response that cannot be read may still have taken effect, so the error is `unknown`. */
export function assertResponseField(isValid, fieldName) {
  if (!isValid) {
    throw new GatewayError(`usps response has no valid ${fieldName}`, {
      service: 'usps',
      kind: 'unknown',
    });
  }
}
