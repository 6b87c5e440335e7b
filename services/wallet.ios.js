import { formatDecimalDollars } from '@parcelwren/rules/money';
import { PaymentRequest } from '@rnw-community/react-native-payments';
import Constants from 'expo-constants';
import { AppError } from './errors.js';

function createPaymentRequest(amountCents) {
  const { name, extra } = Constants.expoConfig;
  const data = {
    merchantIdentifier: extra.applePayMerchantId,
    supportedNetworks: ['visa', 'masterCard', 'amex', 'discover'],
    countryCode: 'US',
    currencyCode: 'USD',
  };
  return new PaymentRequest([{ supportedMethods: 'apple-pay', data }], {
    total: { label: name, amount: { currency: 'USD', value: formatDecimalDollars(amountCents) } },
  });
}

async function showSheet(amountCents) {
  try {
    return await createPaymentRequest(amountCents).show();
  } catch (error) {
    if (error.message.includes('canceled by user')) return null;
    throw new AppError('payment:wallet_failed');
  }
}

/** @returns {import('./wallet.js').Wallet} */
export function createWallet() {
  return {
    // The call rejects in a build without the native module, such as Expo Go.
    isAvailable: () =>
      createPaymentRequest(1)
        .canMakePayment()
        .catch(() => false),

    async requestPayment(amountCents) {
      const response = await showSheet(amountCents);
      if (!response) return null;
      const token = response.details.applePayToken;
      const complete = (isAuthorized) => response.complete(isAuthorized ? 'success' : 'fail');
      // The simulator shows the sheet but returns an empty token.
      if (!token.paymentData.data) {
        await complete(false);
        throw new AppError('payment:wallet_failed');
      }
      return { token, complete };
    },
  };
}
