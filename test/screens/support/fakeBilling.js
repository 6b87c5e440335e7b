import { FAKE_PURCHASE } from '../../support/fakeApi/plans';

const PRODUCTS = [
  { id: 'plus_yearly', period: 'year', displayPrice: '$96.00', priceCents: 9600, currency: 'USD' },
  {
    id: 'plus_monthly',
    period: 'month',
    displayPrice: '$10.00',
    priceCents: 1000,
    currency: 'USD',
  },
];

/** A store account with no subscription until `buy` is called. */
export function createFakeBilling() {
  let purchase = null;
  return {
    store: 'apple',
    getProducts: jest.fn(async () => PRODUCTS),
    buy: jest.fn(async () => {
      purchase = FAKE_PURCHASE;
      return { outcome: 'purchased', purchase };
    }),
    restore: jest.fn(async () => purchase),
    getCurrentPlan: jest.fn(async () => purchase),
  };
}
