import { verifySignedData } from './appleSignature.js';
import { assertReceipt } from './errors.js';

// App Review and TestFlight buy in Sandbox, against the production server.
const ENVIRONMENTS = ['Production', 'Sandbox'];
const SUBSCRIPTION_TYPE = 'Auto-Renewable Subscription';

function parseTransaction(payload) {
  return {
    store: 'apple',
    externalId: `${payload.environment}:${payload.originalTransactionId}`,
    isTest: payload.environment !== 'Production',
    period: {
      transactionId: payload.transactionId,
      productId: payload.productId,
      accountId: payload.appAccountToken ?? null,
      startsAt: new Date(payload.purchaseDate),
      expiresAt: new Date(payload.expiresDate),
      isVoid: Boolean(payload.revocationDate || payload.isUpgraded),
      observedAt: new Date(payload.signedDate),
    },
    renewal: null,
  };
}

function parseRenewalStatus({ isInBillingRetryPeriod, autoRenewStatus }) {
  if (isInBillingRetryPeriod) return 'billing_retry';
  return autoRenewStatus === 1 ? 'renewing' : 'cancelled';
}

function parseRenewal(payload, transaction) {
  // Renewal info has no bundleId, so only the transaction beside it ties it to this app.
  assertReceipt(
    payload.originalTransactionId === transaction.originalTransactionId,
    'Renewal info and transaction differ in originalTransactionId',
  );
  const { gracePeriodExpiresDate } = payload;
  return {
    status: parseRenewalStatus(payload),
    dueAt: new Date(payload.renewalDate ?? transaction.expiresDate),
    graceExpiresAt: gracePeriodExpiresDate ? new Date(gracePeriodExpiresDate) : null,
    observedAt: new Date(payload.signedDate),
  };
}

/** Verifies App Store data offline, against the root whose SHA-256 is `rootFingerprint`. */
export function createAppleGateway({ settings, rootFingerprint }) {
  function assertOwnApp({ bundleId, environment }) {
    assertReceipt(bundleId === settings.APPLE_BUNDLE_ID, 'bundleId differs from APPLE_BUNDLE_ID');
    assertReceipt(ENVIRONMENTS.includes(environment), `environment=${environment} is not accepted`);
  }

  function isPlusProduct({ type, productId }) {
    return type === SUBSCRIPTION_TYPE && settings.PLUS_PRODUCT_IDS.includes(productId);
  }

  async function verifyTransaction(jws) {
    const transaction = await verifySignedData(jws, rootFingerprint);
    assertOwnApp(transaction);
    return transaction;
  }

  return {
    async verifyReceipt(signedTransaction) {
      const transaction = await verifyTransaction(signedTransaction);
      assertReceipt(
        isPlusProduct(transaction),
        `productId=${transaction.productId} is not a subscription in PLUS_PRODUCT_IDS`,
      );
      return parseTransaction(transaction);
    },

    /**
     * Returns the snapshot in a V2 notification, or null when it concerns no Plus subscription.
     * `notificationType` is not read: the signed data alone decides the plan.
     */
    async verifyNotification(signedPayload) {
      const { data } = await verifySignedData(signedPayload, rootFingerprint);
      if (!data) return null;
      assertOwnApp(data);
      assertReceipt(
        data.environment === 'Sandbox' || data.appAppleId === settings.APPLE_APP_ID,
        'appAppleId differs from APPLE_APP_ID',
      );
      if (!data.signedTransactionInfo) return null;

      const transaction = await verifyTransaction(data.signedTransactionInfo);
      if (!isPlusProduct(transaction)) return null;
      const snapshot = parseTransaction(transaction);
      if (!data.signedRenewalInfo) return snapshot;

      const renewalInfo = await verifySignedData(data.signedRenewalInfo, rootFingerprint);
      return { ...snapshot, renewal: parseRenewal(renewalInfo, transaction) };
    },
  };
}
