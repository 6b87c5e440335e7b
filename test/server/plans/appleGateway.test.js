import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { signPayload } from '../../../dev/stand-ins/store-billing/appStore.js';
import { createCertificateChain } from '../../../dev/stand-ins/store-billing/certificates.js';
import { createStoreBillingGateway } from '../../../server/gateways/store-billing/index.js';
import { assertProperty } from '../../support/properties.js';

const settings = {
  APPLE_BUNDLE_ID: 'com.parcelwren.app',
  APPLE_APP_ID: 42,
  PLUS_PRODUCT_IDS: ['plus_monthly'],
};
const chain = createCertificateChain();
const apple = createGateway(chain);

const signedDate = Date.parse('2027-01-01T00:00:00Z');
const TRANSACTION = {
  bundleId: 'com.parcelwren.app',
  environment: 'Production',
  type: 'Auto-Renewable Subscription',
  productId: 'plus_monthly',
  originalTransactionId: '100',
  transactionId: '101',
  purchaseDate: signedDate,
  expiresDate: Date.parse('2027-02-01T00:00:00Z'),
  signedDate,
};

function createGateway({ rootCertificate }) {
  return createStoreBillingGateway({ settings, appleRootCertificate: rootCertificate }).apple;
}

function signTransaction(overrides) {
  return signPayload({ ...TRANSACTION, ...overrides }, chain);
}

async function signNotification(overrides) {
  const data = {
    bundleId: 'com.parcelwren.app',
    appAppleId: 42,
    environment: 'Production',
    signedTransactionInfo: await signTransaction(),
    ...overrides,
  };
  return signPayload({ signedDate, data }, chain);
}

function assertReceiptInvalid(verification, message) {
  return assert.rejects(verification, { code: 'invalid_receipt', message });
}

test('a signed transaction yields its expiry', async () => {
  const { period } = await apple.verifyReceipt(await signTransaction());
  assert.deepEqual(period.expiresAt, new Date('2027-02-01T00:00:00Z'));
});

test('a transaction replaced by an upgrade is void', async () => {
  const { period } = await apple.verifyReceipt(await signTransaction({ isUpgraded: true }));
  assert.equal(period.isVoid, true);
});

test('the production gateway refuses a private root', async () => {
  const productionGateway = createStoreBillingGateway({ settings }).apple;
  await assertReceiptInvalid(
    productionGateway.verifyReceipt(await signTransaction()),
    /pinned root/,
  );
});

test('a store without settings has no gateway', () => {
  assert.deepEqual(createStoreBillingGateway({ settings: {} }), { apple: null, google: null });
});

test('a forged chain that ends in the trusted root is refused', async () => {
  const forged = createCertificateChain();
  const x5c = [forged.x5c[0], forged.x5c[1], chain.x5c[2]];
  const receipt = await signPayload(TRANSACTION, { ...forged, x5c });
  await assertReceiptInvalid(apple.verifyReceipt(receipt), /intermediate is not issued/);
});

test('a forged leaf under the trusted intermediate is refused', async () => {
  const forged = createCertificateChain();
  const x5c = [forged.x5c[0], chain.x5c[1], chain.x5c[2]];
  const receipt = await signPayload(TRANSACTION, { ...forged, x5c });
  await assertReceiptInvalid(apple.verifyReceipt(receipt), /leaf is not issued/);
});

test('a signature by another key is refused', async () => {
  const receipt = await signPayload(TRANSACTION, { ...createCertificateChain(), x5c: chain.x5c });
  await assertReceiptInvalid(apple.verifyReceipt(receipt), /signature/);
});

test('a chain of two certificates is refused', async () => {
  const receipt = await signPayload(TRANSACTION, { ...chain, x5c: chain.x5c.slice(0, 2) });
  await assertReceiptInvalid(apple.verifyReceipt(receipt), /expected 3/);
});

for (const [defect, overrides, message] of [
  ['a leaf issued for another purpose', { leaf: { markerOids: [] } }, /leaf lacks/],
  [
    'an intermediate issued for another purpose',
    { intermediate: { markerOids: [] } },
    /intermediate lacks/,
  ],
  [
    'an intermediate that is not a CA',
    { intermediate: { isAuthority: false } },
    /leaf is not issued/,
  ],
  [
    'a leaf that expired before signing',
    { leaf: { validTo: new Date('2026-01-01') } },
    /not valid/,
  ],
]) {
  test(`${defect} is refused`, async () => {
    const defectiveChain = createCertificateChain(overrides);
    const receipt = await signPayload(TRANSACTION, defectiveChain);
    await assertReceiptInvalid(createGateway(defectiveChain).verifyReceipt(receipt), message);
  });
}

for (const [origin, overrides, message] of [
  ['another app', { bundleId: 'com.example.other' }, /bundleId/],
  ['another product', { productId: 'stickers' }, /productId/],
  ['a consumable', { type: 'Consumable' }, /not a subscription/],
  ['the Xcode environment', { environment: 'Xcode' }, /environment/],
]) {
  test(`a transaction of ${origin} is refused`, async () => {
    await assertReceiptInvalid(apple.verifyReceipt(await signTransaction(overrides)), message);
  });
}

test('any malformed x5c header is an invalid receipt', async () => {
  await assertProperty(
    fc.asyncProperty(fc.jsonValue(), async (x5c) => {
      const header = Buffer.from(JSON.stringify({ alg: 'ES256', x5c })).toString('base64url');
      await assertReceiptInvalid(apple.verifyReceipt(`${header}.e30.AAAA`), /x5c/);
    }),
  );
});

test('a notification for another appAppleId is refused', async () => {
  await assertReceiptInvalid(
    apple.verifyNotification(await signNotification({ appAppleId: 7 })),
    /appAppleId/,
  );
});

test('a notification around a forged transaction is refused', async () => {
  const signedTransactionInfo = await signPayload(TRANSACTION, createCertificateChain());
  const notification = await signNotification({ signedTransactionInfo });
  await assertReceiptInvalid(apple.verifyNotification(notification), /pinned root/);
});

test('renewal info of another subscription is refused', async () => {
  const signedRenewalInfo = await signPayload({ originalTransactionId: '999', signedDate }, chain);
  const notification = await signNotification({ signedRenewalInfo });
  await assertReceiptInvalid(apple.verifyNotification(notification), /originalTransactionId/);
});

test('a notification without a transaction is accepted and ignored', async () => {
  const notification = await signNotification({ signedTransactionInfo: undefined });
  assert.equal(await apple.verifyNotification(notification), null);
});
