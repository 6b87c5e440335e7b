import { createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@parcelwren/rules/time';
import express from 'express';
import { jwtVerify } from 'jose';
import { getAccessExpiry, isEntitled } from './subscriptions.js';

const PACKAGE_NAME = 'com.parcelwren.app';
const SERVICE_ACCOUNT_EMAIL = 'billing@parcelwren.example';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN_MINUTES = 60;
const ACKNOWLEDGEMENT_DEADLINE_DAYS = 3;
const READABLE_DAYS_AFTER_EXPIRY = 60;

const ENTITLED_STATES = { active: 'ACTIVE', cancelled: 'CANCELED', grace: 'IN_GRACE_PERIOD' };
const UNENTITLED_STATES = { pending: 'PENDING', grace: 'ON_HOLD', hold: 'ON_HOLD' };
const ERROR_STATUSES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  410: 'GONE',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};
const FAULT_CODES = { fail: 503, reject: 403, busy: 429 };

function sendError(response, code, message) {
  response.status(code).json({ error: { code, message, status: ERROR_STATUSES[code] } });
}

function sendFault(response, mode) {
  sendError(response, FAULT_CODES[mode], 'Injected fault.');
}

function getState(subscription, now) {
  if (!isEntitled(subscription, now)) return UNENTITLED_STATES[subscription.status] ?? 'EXPIRED';
  const deadline = addDays(subscription.periods[0].startsAt, ACKNOWLEDGEMENT_DEADLINE_DAYS);
  if (!subscription.isAcknowledged && now > deadline) return 'EXPIRED';
  return ENTITLED_STATES[subscription.status];
}

function buildPurchaseResource(subscription, now) {
  const { status, userId } = subscription;
  const isPaid = status !== 'pending';
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${getState(subscription, now)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    startTime: isPaid ? subscription.periods[0].startsAt : undefined,
    linkedPurchaseToken: subscription.replacedId,
    testPurchase: subscription.isTest ? {} : undefined,
    externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: isPaid ? getAccessExpiry(subscription) : undefined,
        autoRenewingPlan: { autoRenewEnabled: status !== 'cancelled' && status !== 'expired' },
      },
    ],
  };
}

function generateServiceAccountKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

/** Google's OAuth token endpoint and the subscription calls of the Play Developer API. */
export function createGooglePlay({ clock, faults, state, url }) {
  state.serviceAccountKey ??= generateServiceAccountKey();
  state.accessTokenExpiries ??= new Map();
  const tokenUrl = `${url}/token`;
  const interceptFaults = (operation) => faults.intercept('store-billing', operation, sendFault);

  async function isGrantValid({ grant_type, assertion } = {}) {
    try {
      const { payload } = await jwtVerify(assertion, createPublicKey(state.serviceAccountKey), {
        algorithms: ['RS256'],
        issuer: SERVICE_ACCOUNT_EMAIL,
        audience: tokenUrl,
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.now(),
      });
      return grant_type === GRANT_TYPE && payload.scope === SCOPE;
    } catch {
      return false;
    }
  }

  async function issueAccessToken(request, response) {
    if (!(await isGrantValid(request.body))) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const accessToken = randomUUID();
    state.accessTokenExpiries.set(accessToken, addMinutes(clock.now(), ACCESS_TOKEN_MINUTES));
    response.json({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_MINUTES * 60,
    });
  }

  function requireAccessToken(request, response, next) {
    const accessToken = request.get('Authorization')?.replace('Bearer ', '');
    if (state.accessTokenExpiries.get(accessToken) > clock.now()) {
      next();
    } else {
      sendError(response, 401, 'Request had invalid authentication credentials.');
    }
  }

  function loadSubscription(request, response, next) {
    const subscription = state.subscriptions.find(
      ({ store, id }) => store === 'google' && id === request.params.token,
    );
    if (!subscription) {
      sendError(response, 400, 'Invalid Value');
    } else if (clock.now() > addDays(getAccessExpiry(subscription), READABLE_DAYS_AFTER_EXPIRY)) {
      sendError(response, 410, 'The subscription purchase has been expired for too long.');
    } else {
      response.locals.subscription = subscription;
      next();
    }
  }

  function sendPurchase(request, response) {
    response.json(buildPurchaseResource(response.locals.subscription, clock.now()));
  }

  function acknowledgePurchase(request, response) {
    const { subscription } = response.locals;
    if (request.params.productId !== subscription.productId) {
      sendError(response, 400, 'The purchase token does not match the subscription ID.');
    } else if (subscription.status === 'pending' || subscription.isAcknowledged) {
      sendError(response, 400, 'The purchase is not in a valid state for this operation.');
    } else {
      subscription.isAcknowledged = true;
      response.status(204).end();
    }
  }

  const router = express
    .Router()
    .post('/token', interceptFaults('token'), express.urlencoded(), issueAccessToken)
    .get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      interceptFaults('read'),
      requireAccessToken,
      loadSubscription,
      sendPurchase,
    )
    .post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      interceptFaults('acknowledge'),
      requireAccessToken,
      loadSubscription,
      acknowledgePurchase,
    );

  return {
    router,
    environment: {
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT_EMAIL: SERVICE_ACCOUNT_EMAIL,
      GOOGLE_SERVICE_ACCOUNT_KEY: state.serviceAccountKey,
      GOOGLE_TOKEN_URL: tokenUrl,
      GOOGLE_PLAY_URL: url,
    },
  };
}
