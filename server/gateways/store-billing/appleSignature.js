import { X509Certificate } from 'node:crypto';
import { fromBER } from 'asn1js';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { assertReceipt, createRejection } from './errors.js';

/** SHA-256 of "Apple Root CA - G3", which is valid until 2039-04-30. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// Without these extensions, a certificate that Apple issued for another purpose would pass.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const CLOCK_SKEW_MS = 60_000;
const CONTEXT_SPECIFIC_TAG_CLASS = 3;
const EXTENSIONS_TAG_NUMBER = 3;

function getChildren(asn1Node) {
  return asn1Node.valueBlock.value;
}

// X509Certificate does not expose extensions. The structure is in RFC 5280 section 4.1.
function hasExtension(certificate, oid) {
  const [tbsCertificate] = getChildren(fromBER(certificate.raw).result);
  const extensionsField = getChildren(tbsCertificate).find(
    ({ idBlock }) =>
      idBlock.tagClass === CONTEXT_SPECIFIC_TAG_CLASS &&
      idBlock.tagNumber === EXTENSIONS_TAG_NUMBER,
  );
  if (!extensionsField) return false;
  const [extensions] = getChildren(extensionsField);
  return getChildren(extensions).some((extension) => getChildren(extension)[0].getValue() === oid);
}

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate, timeMs) {
  return (
    timeMs >= Date.parse(certificate.validFrom) - CLOCK_SKEW_MS &&
    timeMs <= Date.parse(certificate.validTo) + CLOCK_SKEW_MS
  );
}

function parseChain(jws) {
  try {
    const { x5c } = decodeProtectedHeader(jws);
    return x5c.map((entry) => new X509Certificate(Buffer.from(String(entry), 'base64')));
  } catch {
    throw createRejection('invalid_receipt', 'JWS header has no readable x5c chain');
  }
}

function verifyChain(chain, rootFingerprint) {
  assertReceipt(chain.length === 3, `x5c has ${chain.length} certificates, expected 3`);
  const [leaf, intermediate, root] = chain;
  assertReceipt(root.fingerprint256 === rootFingerprint, 'x5c root is not the pinned root');
  assertReceipt(isIssuedBy(intermediate, root), 'x5c intermediate is not issued by the root');
  assertReceipt(isIssuedBy(leaf, intermediate), 'x5c leaf is not issued by the intermediate');
  assertReceipt(
    hasExtension(intermediate, DEVELOPER_RELATIONS_OID),
    `x5c intermediate lacks extension ${DEVELOPER_RELATIONS_OID}`,
  );
  assertReceipt(
    hasExtension(leaf, RECEIPT_SIGNING_OID),
    `x5c leaf lacks extension ${RECEIPT_SIGNING_OID}`,
  );
}

async function verifyPayload(jws, publicKey) {
  try {
    const { payload } = await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
    return JSON.parse(Buffer.from(payload));
  } catch {
    throw createRejection('invalid_receipt', 'JWS signature does not match the x5c leaf');
  }
}

/**
 * Returns the payload of a transaction, renewal info or notification that the App Store signed.
 *
 * @throws {import('../errors.js').GatewayError} With code `invalid_receipt`.
 */
export async function verifySignedData(jws, rootFingerprint) {
  const chain = parseChain(jws);
  verifyChain(chain, rootFingerprint);
  const payload = await verifyPayload(jws, chain[0].publicKey);
  assertReceipt(
    chain.every((certificate) => isValidAt(certificate, payload.signedDate)),
    `x5c chain was not valid at signedDate=${payload.signedDate}`,
  );
  return payload;
}
