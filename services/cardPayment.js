import axios from 'axios';

// The switch waits up to 30 seconds for its processor.
const CONFIRM_TIMEOUT_MS = 45_000;

/**
 * @typedef {{type: 'newCard', number: string, expiry: {month: string, year: string}, cvc: string,
 *   holderName: string, save: boolean}
 *   | {type: 'savedCard', paymentToken: string, cvc?: string}
 *   | {type: 'wallet', token: object}} PaymentMethod
 */

function buildNewCardFields({ number, expiry, cvc, holderName, save }) {
  const card = {
    card_number: number,
    card_exp_month: expiry.month,
    card_exp_year: expiry.year,
    card_holder_name: holderName,
    card_cvc: cvc,
  };
  const consentToSave = {
    setup_future_usage: 'on_session',
    customer_acceptance: {
      acceptance_type: 'online',
      accepted_at: new Date().toISOString(),
      online: { user_agent: 'Parcelwren' },
    },
  };
  return { payment_method: 'card', payment_method_data: { card }, ...(save && consentToSave) };
}

function buildSavedCardFields({ paymentToken, cvc }) {
  return {
    payment_method: 'card',
    payment_token: paymentToken,
    ...(cvc && { payment_method_data: { card_token: { card_cvc: cvc } } }),
  };
}

function buildWalletFields({ token: { paymentData, paymentMethod, transactionIdentifier } }) {
  const applePay = {
    payment_data: btoa(JSON.stringify(paymentData)),
    payment_method: {
      display_name: paymentMethod.displayName,
      network: paymentMethod.network,
      type: paymentMethod.type.replace('PKPaymentMethodType', '').toLowerCase(),
    },
    transaction_identifier: transactionIdentifier,
  };
  return {
    payment_method: 'wallet',
    payment_method_type: 'apple_pay',
    payment_method_data: { wallet: { apple_pay: applePay } },
  };
}

const FIELD_BUILDERS = {
  newCard: buildNewCardFields,
  savedCard: buildSavedCardFields,
  wallet: buildWalletFields,
};

/** @param {PaymentMethod} method */
export function buildConfirmRequest(payment, method) {
  return { client_secret: payment.client_secret, ...FIELD_BUILDERS[method.type](method) };
}

function parseConfirmReply({ status, error_code, next_action }) {
  if (status === 'failed') return { outcome: 'declined', declineCode: error_code };
  if (status === 'requires_customer_action' && next_action?.type === 'redirect_to_url') {
    return { outcome: 'challenge', challengeUrl: next_action.redirect_to_url };
  }
  return { outcome: 'submitted' };
}

/**
 * Sends card data straight to the payment switch; our server never sees it. `submitted` includes
 * every unknown result, because our server reads the payment's real state afterwards.
 *
 * @param {object} payment From POST /v1/purchases.
 * @param {PaymentMethod} method
 * @returns {Promise<{outcome: 'submitted' | 'challenge' | 'declined', challengeUrl?: string,
 *   declineCode?: string}>}
 */
export async function confirmPayment(payment, method) {
  try {
    const response = await axios.post(payment.confirm_url, buildConfirmRequest(payment, method), {
      headers: { 'api-key': payment.publishable_key },
      timeout: CONFIRM_TIMEOUT_MS,
    });
    return parseConfirmReply(response.data);
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    const isCardInvalid = error.response?.data?.error?.code === 'IR_06';
    return isCardInvalid
      ? { outcome: 'declined', declineCode: 'invalid_card' }
      : { outcome: 'submitted' };
  }
}
