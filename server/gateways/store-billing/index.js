import { X509Certificate } from 'node:crypto';
import { createAppleGateway } from './apple.js';
import { APPLE_ROOT_FINGERPRINT } from './appleSignature.js';
import { createGoogleGateway } from './google.js';

/**
 * @typedef {object} SubscriptionSnapshot What a store stated about a subscription at one time.
 *   Each store's `verifyReceipt(receipt)` resolves with one.
 * @property {'apple' | 'google'} store
 * @property {string} externalId Identifies the subscription across renewals.
 * @property {boolean} isTest A Sandbox or license-tester purchase, which costs nothing.
 * @property {Period | null} period Null until the first payment.
 * @property {Renewal | null} renewal Null for an Apple receipt, which carries no renewal info.
 * @property {string} [replacedExternalId] The subscription that this one replaces.
 * @property {boolean} [needsAcknowledgement]
 *
 * @typedef {object} Period One paid billing period.
 * @property {string} transactionId
 * @property {string} productId
 * @property {string | null} accountId The id that the app gave the store at purchase.
 * @property {Date} startsAt
 * @property {Date} expiresAt
 * @property {boolean} isVoid Refunded, revoked or replaced by an upgrade.
 * @property {Date} observedAt
 *
 * @typedef {object} Renewal
 * @property {'renewing' | 'cancelled' | 'billing_retry' | 'paused' | 'pending'} status
 * @property {Date} [dueAt] The end of the period that `status` describes.
 * @property {Date | null} graceExpiresAt
 * @property {Date} observedAt
 */

/**
 * Returns `{apple, google}`; a store without settings is null.
 *
 * @param {object} options
 * @param {string} [options.appleRootCertificate] A PEM root to trust in place of Apple's. It is a
 *   parameter and not a setting, so that no configuration can change what production trusts.
 */
export function createStoreBillingGateway({ settings, clock, appleRootCertificate }) {
  const rootFingerprint = appleRootCertificate
    ? new X509Certificate(appleRootCertificate).fingerprint256
    : APPLE_ROOT_FINGERPRINT;
  return {
    apple: settings.APPLE_BUNDLE_ID ? createAppleGateway({ settings, rootFingerprint }) : null,
    google: settings.GOOGLE_PACKAGE_NAME ? createGoogleGateway({ settings, clock }) : null,
  };
}
