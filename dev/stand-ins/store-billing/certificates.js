import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import * as asn1 from 'asn1js';

const OIDS = {
  commonName: '2.5.4.3',
  basicConstraints: '2.5.29.19',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
  appleReceiptSigning: '1.2.840.113635.100.6.11.1',
  appleDeveloperRelations: '1.2.840.113635.100.6.2.1',
};
const X509_VERSION_3 = 2;
const CONTEXT_SPECIFIC_TAG_CLASS = 3;
const VALID_FROM = new Date('2020-01-01T00:00:00Z');
const VALID_TO = new Date('2049-01-01T00:00:00Z');

const buildSequence = (...value) => new asn1.Sequence({ value });
const buildOid = (value) => new asn1.ObjectIdentifier({ value });

function buildTaggedField(tagNumber, content) {
  const idBlock = { tagClass: CONTEXT_SPECIFIC_TAG_CLASS, tagNumber };
  return new asn1.Constructed({ idBlock, value: [content] });
}

function buildName(commonName) {
  const attribute = buildSequence(
    buildOid(OIDS.commonName),
    new asn1.Utf8String({ value: commonName }),
  );
  return buildSequence(new asn1.Set({ value: [attribute] }));
}

function buildExtension(oid, content) {
  return buildSequence(buildOid(oid), new asn1.OctetString({ valueHex: content.toBER() }));
}

function buildExtensions({ isAuthority, markerOids }) {
  const constraints = isAuthority ? [new asn1.Boolean({ value: true })] : [];
  return buildSequence(
    buildExtension(OIDS.basicConstraints, buildSequence(...constraints)),
    ...markerOids.map((oid) => buildExtension(oid, new asn1.Null())),
  );
}

/** Builds an RFC 5280 certificate for a new P-256 key. It is self-signed without `issuer`. */
function issueCertificate({ name, issuer, isAuthority, markerOids = [], validTo = VALID_TO }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const signer = issuer ?? { name, privateKey };
  const signatureAlgorithm = buildSequence(buildOid(OIDS.ecdsaWithSha256));
  const serialNumber = new asn1.Integer({ value: 1 });
  const tbsCertificate = buildSequence(
    buildTaggedField(0, new asn1.Integer({ value: X509_VERSION_3 })),
    serialNumber,
    signatureAlgorithm,
    buildName(signer.name),
    buildSequence(
      new asn1.UTCTime({ valueDate: VALID_FROM }),
      new asn1.UTCTime({ valueDate: validTo }),
    ),
    buildName(name),
    asn1.fromBER(publicKey).result,
    buildTaggedField(3, buildExtensions({ isAuthority, markerOids })),
  );
  const signature = sign('sha256', Buffer.from(tbsCertificate.toBER()), signer.privateKey);
  const certificate = buildSequence(
    tbsCertificate,
    signatureAlgorithm,
    new asn1.BitString({ valueHex: signature }),
  );
  return { name, privateKey, der: Buffer.from(certificate.toBER()) };
}

/**
 * Creates a private chain with the shape of Apple's.
 *
 * @param {{leaf?: object, intermediate?: object}} [overrides] Options of `issueCertificate`, for
 *   tests that need a defective chain.
 * @returns {{rootCertificate: string, x5c: string[], privateKey: string}} The key is the leaf's.
 */
export function createCertificateChain(overrides = {}) {
  const root = issueCertificate({ name: 'Stand-in Root', isAuthority: true });
  const intermediate = issueCertificate({
    name: 'Stand-in Intermediate',
    issuer: root,
    isAuthority: true,
    markerOids: [OIDS.appleDeveloperRelations],
    ...overrides.intermediate,
  });
  const leaf = issueCertificate({
    name: 'Stand-in Receipt Signing',
    issuer: intermediate,
    isAuthority: false,
    markerOids: [OIDS.appleReceiptSigning],
    ...overrides.leaf,
  });
  return {
    rootCertificate: new X509Certificate(root.der).toString(),
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
    privateKey: leaf.privateKey,
  };
}
