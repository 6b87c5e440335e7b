import { STORES } from '@parcelwren/rules/plans';
import merge from 'lodash/merge.js';
import { createApiError } from './errors.js';

/** The only receipt that the fake accepts. */
export const FAKE_PURCHASE = { store: 'apple', receipt: 'fake-receipt' };

export const FAKE_SUBSCRIPTION = {
  state: 'active',
  store: 'apple',
  product_id: 'plus_monthly',
  expires_at: new Date(2040, 1, 15).toISOString(),
  is_test: false,
};

const CHART_MONTHS = ['2039-08', '2039-09', '2039-10', '2039-11', '2039-12', '2040-01'];

function buildOverview({ plan }) {
  return {
    plan,
    subscription: plan === 'plus' ? FAKE_SUBSCRIPTION : null,
    discount: {
      is_active: plan === 'plus',
      basis_points: 500,
      monthly_cap_cents: 5000,
      used_cap_cents: 0,
      cap_resets_at: '2040-02-01T00:00:00.000Z',
    },
    savings: {
      recent: { label_count: 0, estimated_cents: 0, saved_cents: 0 },
      total_cents: 0,
      months: CHART_MONTHS.map((month) => ({ month, saved_cents: 0 })),
    },
    stores: STORES,
    product_ids: ['plus_monthly', 'plus_yearly'],
    terms_url: 'https://parcelwren.example/terms',
    privacy_url: 'https://parcelwren.example/privacy',
  };
}

/** A test changes the reply of `getPlan` by setting `planOverrides` on the account. */
export function createFakePlanCalls({ getAccount }) {
  return {
    getPlan() {
      const { user, planOverrides } = getAccount();
      return merge({}, buildOverview(user), planOverrides);
    },

    sendReceipt({ receipt }) {
      if (receipt !== FAKE_PURCHASE.receipt) throw createApiError(422, 'invalid_receipt');
      const changes = { plan: 'plus', plan_expires_at: FAKE_SUBSCRIPTION.expires_at };
      return { user: Object.assign(getAccount().user, changes) };
    },
  };
}
