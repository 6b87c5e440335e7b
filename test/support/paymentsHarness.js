import { randomUUID } from 'node:crypto';
import { createAdjustableClock } from '../../dev/clock.js';
import { sendConfirmation } from '../../dev/purchaseFlow.js';
import { createFaults } from '../../dev/stand-ins/faults.js';
import { createPaymentsStandIn } from '../../dev/stand-ins/payments/index.js';
import { createPaymentsGateway } from '../../server/gateways/payments/index.js';
import { setUpRecordingServer } from './recordingServer.js';

export const PAYMENT_CENTS = 840;

export const APPLE_PAY_CONFIRMATION = {
  payment_method: 'wallet',
  payment_method_type: 'apple_pay',
  payment_method_data: {
    wallet: {
      apple_pay: {
        payment_data: btoa('{"version":"EC_v1","data":"sample"}'),
        payment_method: { display_name: 'Visa 4242', network: 'Visa', type: 'debit' },
        transaction_identifier: 'sample',
      },
    },
  },
};

export function buildSavedCardConfirmation({ payment_token }) {
  return {
    payment_method: 'card',
    payment_token,
    payment_method_data: { card_token: { card_cvc: '123' } },
  };
}

/** Connects the real gateway to the stand-in, with no database, and records each exchange. */
export async function setUpPaymentsHarness() {
  const { app, exchanges, url } = await setUpRecordingServer();
  const clock = createAdjustableClock();
  const standIn = createPaymentsStandIn({
    clock,
    faults: createFaults(),
    state: {},
    url,
    publicUrl: url,
  });
  app.use(standIn.router);
  const settings = standIn.environment;
  const gateway = createPaymentsGateway({ settings });

  async function createPayment(customerId = randomUUID()) {
    const paymentId = gateway.generatePaymentId();
    const input = { paymentId, customerId, amountCents: PAYMENT_CENTS, returnUrl: url };
    const { clientSecret } = await gateway.createPayment(input);
    const { confirmUrl, publishableKey } = gateway.getConfirmTarget(paymentId);
    const target = {
      client_secret: clientSecret,
      confirm_url: confirmUrl,
      publishable_key: publishableKey,
    };
    return {
      paymentId,
      customerId,
      target,
      confirmPayment: (body) => sendConfirmation(target, body),
    };
  }

  return { gateway, settings, clock, exchanges, createPayment };
}
