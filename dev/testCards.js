/** The payment stand-in also approves any other number with a valid check digit. */
export const TEST_CARDS = {
  succeeds: { number: '4242424242424242', description: 'succeeds' },
  declined: { number: '4000000000000002', description: 'is declined' },
  insufficientFunds: { number: '4000000000009995', description: 'has insufficient funds' },
  requiresChallenge: { number: '4000000000003220', description: 'asks for 3-D Secure' },
};
