import { createPrivateKey, randomUUID } from 'node:crypto';
import { CompactSign } from 'jose';
import { createApiClient, requireSuccess } from '../../apiClient.js';
import { createCertificateChain } from './certificates.js';
import { getCurrentPeriod } from './subscriptions.js';

const BUNDLE_ID = 'com.parcelwren.app';
const APP_ID = 1234567890;

const NOTIFICATION_TYPES = {
  renew: { notificationType: 'DID_RENEW' },
  cancel: { notificationType: 'DID_CHANGE_RENEWAL_STATUS', subtype: 'AUTO_RENEW_DISABLED' },
  refund: { notificationType: 'REFUND' },
  refund_first_period: { notificationType: 'REFUND' },
  grace: { notificationType: 'DID_FAIL_TO_RENEW', subtype: 'GRACE_PERIOD' },
  hold: { notificationType: 'DID_FAIL_TO_RENEW' },
  lapse: { notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
  approve: { notificationType: 'SUBSCRIBED', subtype: 'INITIAL_BUY' },
};

/** Signs `payload` as a compact JWS with a chain from `createCertificateChain`. */
export function signPayload(payload, { x5c, privateKey }) {
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(createPrivateKey(privateKey));
}

function getEnvironment(subscription) {
  return subscription.isTest ? 'Sandbox' : 'Production';
}

function buildTransaction(subscription, period) {
  return {
    bundleId: BUNDLE_ID,
    environment: getEnvironment(subscription),
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    productId: subscription.productId,
    originalTransactionId: subscription.id,
    transactionId: period.id,
    appAccountToken: subscription.userId,
    purchaseDate: period.startsAt.getTime(),
    expiresDate: period.expiresAt.getTime(),
    revocationDate: period.revokedAt?.getTime(),
  };
}

function buildRenewalInfo(subscription) {
  const { status } = subscription;
  return {
    environment: getEnvironment(subscription),
    originalTransactionId: subscription.id,
    autoRenewProductId: subscription.productId,
    autoRenewStatus: status === 'cancelled' || status === 'expired' ? 0 : 1,
    isInBillingRetryPeriod: status === 'grace' || status === 'hold',
    gracePeriodExpiresDate: status === 'grace' ? subscription.graceExpiresAt.getTime() : undefined,
    renewalDate: getCurrentPeriod(subscription).expiresAt.getTime(),
  };
}

/** Signs transactions and V2 notifications as the App Store does, under a private root. */
export function createAppStore({ clock, state, apiUrl }) {
  state.chain ??= createCertificateChain();
  const apiClient = createApiClient({ url: apiUrl });
  let lastSignedDate = 0;

  function signWithDate(payload) {
    // Strictly increasing, so that two events within one millisecond keep their order.
    lastSignedDate = Math.max(clock.now().getTime(), lastSignedDate + 1);
    return signPayload({ ...payload, signedDate: lastSignedDate }, state.chain);
  }

  return {
    chain: state.chain,
    environment: { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_APP_ID: String(APP_ID) },

    signReceipt(subscription) {
      return signWithDate(buildTransaction(subscription, getCurrentPeriod(subscription)));
    },

    async signNotification(subscription, event) {
      const period =
        event === 'refund_first_period' ? subscription.periods[0] : getCurrentPeriod(subscription);
      return signWithDate({
        ...NOTIFICATION_TYPES[event],
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          bundleId: BUNDLE_ID,
          appAppleId: subscription.isTest ? undefined : APP_ID,
          environment: getEnvironment(subscription),
          signedTransactionInfo: await signWithDate(buildTransaction(subscription, period)),
          signedRenewalInfo: await signWithDate(buildRenewalInfo(subscription)),
        },
      });
    },

    async sendNotification(signedPayload) {
      requireSuccess(await apiClient.post('/v1/webhooks/apple', { signedPayload }));
    },
  };
}
