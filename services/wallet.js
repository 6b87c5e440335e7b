/**
 * @typedef {object} Wallet
 * @property {() => Promise<boolean>} isAvailable
 * @property {(amountCents: number) => Promise<WalletPayment | null>} [requestPayment] Shows the
 *   wallet sheet, and resolves with null when the user dismisses it. Only when available.
 *
 * @typedef {object} WalletPayment
 * @property {object} token Apple's payment token.
 * @property {(isAuthorized: boolean) => Promise<void>} complete Closes the sheet.
 */

/** @returns {Wallet} Apple Pay exists only on iOS; see wallet.ios.js. */
export function createWallet() {
  return { isAvailable: async () => false };
}
