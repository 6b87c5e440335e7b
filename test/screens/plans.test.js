import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBilling } from '../../services/billing';
import { AppError } from '../../services/errors';
import { createApiError } from '../support/fakeApi/errors';
import { FAKE_PURCHASE, FAKE_SUBSCRIPTION } from '../support/fakeApi/plans';
import { createFakeBilling } from './support/fakeBilling';
import { createPhone } from './support/renderApp';

/** `overview` overrides the reply of `getPlan`, and `billing` overrides the fake store. */
async function openPlans({ overview, billing } = {}) {
  const phone = await createPhone({
    services: { billing: { ...createFakeBilling(), ...billing } },
  });
  phone.fakeApi.getAccount().planOverrides = overview;
  const app = phone.launchApp('plans');
  await screen.findByText('Compare plans');
  return { ...phone, app };
}

function buildOverview(plan, state, store = 'apple') {
  return {
    plan,
    subscription: { ...FAKE_SUBSCRIPTION, state, store },
    discount: { is_active: plan === 'plus' },
  };
}

function buildEstimate(estimatedCents) {
  return { savings: { recent: { label_count: 12, estimated_cents: estimatedCents } } };
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test.each([
  ['active', 'plus', /^Renews on Feb 15, 2040/, 'Manage subscription'],
  ['cancelled', 'plus', 'Plus until Feb 15, 2040', 'Manage subscription'],
  ['grace_period', 'plus', 'Your payment didn’t go through', 'Update payment method'],
  ['billing_retry', 'free', 'Plus is on hold', 'Update payment method'],
  ['paused', 'free', 'Plus is paused', 'Manage subscription'],
  ['pending', 'free', 'Your purchase is pending', 'Manage subscription'],
  ['expired', 'free', 'Plus ended on Feb 15, 2040', /^Subscribe/],
  ['refunded', 'free', 'Your subscription was refunded', /^Subscribe/],
])('state %s has its wording and main action', async (state, plan, text, buttonName) => {
  await openPlans({ overview: buildOverview(plan, state) });
  await expectText(text);
  expect(await screen.findByRole('button', { name: buttonName })).toBeEnabled();
});

test('a test purchase says that it earns no discount', async () => {
  await openPlans({
    overview: { ...buildOverview('plus', 'active'), discount: { is_active: false } },
  });
  await expectText(/doesn’t discount postage/);
});

test('the estimate says when Plus would not pay', async () => {
  await openPlans({ overview: buildEstimate(900) });
  await expectText('Plus wouldn’t pay for itself yet');
});

test('the estimate follows the selected product', async () => {
  await openPlans({ overview: buildEstimate(900) });
  await pressControl(/^Yearly/, 'radio');
  await expectText('Plus would pay for itself');
});

test('a price in another currency is not compared with dollars', async () => {
  const product = {
    id: 'plus_monthly',
    period: 'month',
    displayPrice: '€8.00',
    priceCents: 800,
    currency: 'EUR',
  };
  await openPlans({
    overview: buildEstimate(900),
    billing: { getProducts: async () => [product] },
  });
  await expectText('€8.00');
  await expectText('Plus would have saved you $9.00');
});

test('a subscriber is told when the savings are below the price', async () => {
  const savings = { total_cents: 2000, recent: { saved_cents: 300 } };
  await openPlans({ overview: { ...buildOverview('plus', 'active'), savings } });
  await expectText(/^\$3.00 in the last 30 days, less than the \$10.00/);
});

test('a used-up cap is explained', async () => {
  const discount = { is_active: true, used_cap_cents: 5000 };
  await openPlans({ overview: { ...buildOverview('plus', 'active'), discount } });
  await expectText(/^You’ve used this month’s discount/);
});

test('Subscribe gives the store the selected product and the user id', async () => {
  const { services, fakeApi } = await openPlans();
  await pressControl(/^Yearly/, 'radio');
  await pressControl('Subscribe for $96.00 a year');
  await expectText('You’re on Plus');
  expect(services.billing.buy).toHaveBeenCalledWith({
    productId: 'plus_yearly',
    accountId: fakeApi.getAccount().user.id,
  });
});

test.each([
  ['cancelled', 'Purchase canceled. You weren’t charged.'],
  ['pending', /^Your purchase is waiting for approval/],
])('a %s purchase has its wording', async (outcome, text) => {
  await openPlans({ billing: { buy: async () => ({ outcome }) } });
  await pressControl(/^Subscribe/);
  await expectText(text);
});

test('Restore says when there is nothing to restore', async () => {
  await openPlans();
  await pressControl('Restore purchases');
  await expectText(/^Nothing to restore/);
});

test('Restore shows the refusal of a purchase owned by another account', async () => {
  const { fakeApi } = await openPlans({ billing: { restore: async () => FAKE_PURCHASE } });
  fakeApi.failCall(
    'sendReceipt',
    createApiError(409, 'owned_by_another_account', 'Another account has it.'),
  );
  await pressControl('Restore purchases');
  await expectText('Another account has it.');
});

test('a purchase that never reached the server is sent at the next launch', async () => {
  const { fakeApi, app, launchApp } = await openPlans();
  fakeApi.failCall('sendReceipt', new AppError('unreachable'));
  await pressControl(/^Subscribe/);
  await expectText(/^Your purchase went through/);
  app.unmount();

  fakeApi.restoreCall('sendReceipt');
  launchApp('plans');
  await expectText('You’re on Plus');
});

test('Try again sends an unreported purchase without buying a second time', async () => {
  const { fakeApi, services } = await openPlans();
  fakeApi.failCall('sendReceipt', new AppError('unreachable'));
  await pressControl(/^Subscribe/);
  await expectText(/^Your purchase went through/);

  fakeApi.restoreCall('sendReceipt');
  await pressControl('Try again');
  await expectText('You’re on Plus');
  expect(services.billing.buy).toHaveBeenCalledTimes(1);
});

test('prices that failed to load can be tried again', async () => {
  const { getProducts } = createFakeBilling();
  await openPlans({
    billing: { getProducts: getProducts.mockRejectedValueOnce(new Error('timeout')) },
  });
  await pressControl('Try again');
  await expectText('Subscribe for $10.00 a month');
});

test('offline, Subscribe is replaced by the reason', async () => {
  const phone = await openPlans();
  await expectText(/^Subscribe/);
  phone.setConnection('deviceOffline');
  await expectText(/^Connect to the internet/);
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('a build without store billing says so', async () => {
  await openPlans({ billing: createBilling() });
  await expectText(/^Plus can’t be bought in this version/);
});

test('Manage subscription opens the store that bills it, not this device’s', async () => {
  const { services } = await openPlans({ overview: buildOverview('plus', 'active', 'google') });
  await pressControl('Manage subscription');
  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

test('Terms and Privacy open the addresses from the server', async () => {
  const { services } = await openPlans();
  await pressControl('Terms of Use', 'link');
  await pressControl('Privacy Policy', 'link');
  expect(services.links.openUrl.mock.calls).toEqual([
    ['https://parcelwren.example/terms'],
    ['https://parcelwren.example/privacy'],
  ]);
});
