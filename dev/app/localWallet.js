const SAMPLE_TOKEN = {
  paymentData: { version: 'EC_v1', data: 'stand-in-wallet-token', signature: '', header: {} },
  paymentMethod: { displayName: 'Visa 4242', network: 'Visa', type: 'PKPaymentMethodTypeDebit' },
  transactionIdentifier: 'stand-in-transaction',
};

/** @returns {import('../../services/wallet').Wallet} Approves every payment without a sheet. */
export function createLocalWallet() {
  return {
    isAvailable: async () => true,
    requestPayment: async () => ({ token: SAMPLE_TOKEN, complete: async () => {} }),
  };
}
