import min from 'lodash/min.js';
import { assertReceipt } from './errors.js';

const STATES = {
  SUBSCRIPTION_STATE_ACTIVE: { status: 'renewing', wasPaid: true, isEntitled: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { status: 'billing_retry', wasPaid: true, isEntitled: true },
  SUBSCRIPTION_STATE_CANCELED: { status: 'cancelled', wasPaid: true, isEntitled: true },
  SUBSCRIPTION_STATE_ON_HOLD: { status: 'billing_retry', wasPaid: true, isEntitled: false },
  SUBSCRIPTION_STATE_PAUSED: { status: 'paused', wasPaid: true, isEntitled: false },
  SUBSCRIPTION_STATE_EXPIRED: { status: 'cancelled', wasPaid: true, isEntitled: false },
  SUBSCRIPTION_STATE_PENDING: { status: 'pending', wasPaid: false },
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: { status: 'cancelled', wasPaid: false },
};

function parseAccountId({ externalAccountIdentifiers, outOfAppPurchaseContext }) {
  // A user who resubscribes in the Play Store is identified by the expired subscription.
  const identifiers =
    externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId ?? null;
}

/** Google reports only the current expiry, so a purchase token has one period that moves. */
function parsePeriod({ purchase, lineItem, state, observedAt }) {
  const expiryTime = new Date(lineItem.expiryTime);
  return {
    transactionId: 'current',
    productId: lineItem.productId,
    accountId: parseAccountId(purchase),
    startsAt: new Date(purchase.startTime),
    expiresAt: state.isEntitled ? expiryTime : min([expiryTime, observedAt]),
    isVoid: false,
    observedAt,
  };
}

/** Converts a SubscriptionPurchaseV2 resource to a SubscriptionSnapshot. */
export function parseSubscription(purchase, { purchaseToken, productIds, observedAt }) {
  const lineItem = purchase.lineItems?.find((item) => productIds.includes(item.productId));
  assertReceipt(lineItem, 'No line item has a productId in PLUS_PRODUCT_IDS');
  const state = STATES[purchase.subscriptionState];
  assertReceipt(state, `subscriptionState=${purchase.subscriptionState} is unknown`);

  const period = state.wasPaid ? parsePeriod({ purchase, lineItem, state, observedAt }) : null;
  const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    store: 'google',
    externalId: purchaseToken,
    isTest: Boolean(purchase.testPurchase),
    period,
    // Google moves expiryTime during a grace period, so there is no separate grace expiry.
    renewal: { status: state.status, dueAt: period?.expiresAt, graceExpiresAt: null, observedAt },
    replacedExternalId: state.wasPaid ? purchase.linkedPurchaseToken : undefined,
    needsAcknowledgement: isUnacknowledged && state.isEntitled,
  };
}
