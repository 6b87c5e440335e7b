import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT, SENDER } from '../../dev/sampleShipments';
import { AppError } from '../../services/errors';
import { buyLabelThrough, NEW_CARD } from '../support/apiDriver';
import { createPhone } from './support/renderApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openAddressStep(options) {
  const phone = await createPhone(options);
  await phone.services.api.setReturnAddress(SENDER);
  await phone.services.api.createRecipient(AUSTIN_RECIPIENT);
  const app = phone.launchApp();
  await pressButton('New label');
  return { ...phone, app };
}

async function openCheckout(options) {
  const phone = await createPhone(options);
  await phone.services.api.setReturnAddress(SENDER);
  await buyLabelThrough(phone.fakeApi);
  const app = phone.launchApp();
  await pressButton(/^Ship again/);
  return { ...phone, app };
}

async function payWithCard(number = NEW_CARD.number) {
  await typeText('Card number', number);
  await typeText('Expiration', '440');
  await typeText('Security code', NEW_CARD.cvc);
  await pressButton(/^Pay \$/);
}

describe('address suggestions', () => {
  test('a cached recipient is suggested while offline', async () => {
    const { fakeApi, setConnection } = await openAddressStep();
    fakeApi.failCall('suggestAddresses', new AppError('unreachable'));
    setConnection('deviceOffline');
    await typeText('Full name', 'rey');
    await pressButton(/^Daniel Reyes.*Saved$/);
    expect(screen.getByLabelText('Street address')).toHaveDisplayValue(AUSTIN_RECIPIENT.street1);
  });

  test('two characters suggest nothing', async () => {
    await openAddressStep();
    await typeText('Full name', 'rey');
    await screen.findByTestId('address-suggestion');
    await typeText('Full name', 're');
    expect(screen.queryByTestId('address-suggestion')).toBeNull();
  });

  test('a late reply does not replace a newer one', async () => {
    const { services } = await openAddressStep();
    const resolversByQuery = {};
    services.api.suggestAddresses = ({ q }) =>
      new Promise((resolve) => (resolversByQuery[q] = resolve));
    const sendReply = (query, street1) =>
      act(async () =>
        resolversByQuery[query]({
          suggestions: [{ source: 'index', address: { ...BOSTON_RECIPIENT, name: '', street1 } }],
        }),
      );
    for (const query of ['24 Bea', '24 Boy']) {
      await typeText('Street address', query);
      await waitFor(() => expect(resolversByQuery).toHaveProperty([query]));
    }

    await sendReply('24 Boy', '24 Boylston St');
    await sendReply('24 Bea', '24 Beacon St');
    expect(await screen.findByTestId('address-suggestion')).toHaveTextContent(/24 Boylston St/);
  });
});

describe('Paste address', () => {
  test('text with no address says so and changes nothing', async () => {
    const { services } = await openAddressStep({
      services: { readClipboard: async () => 'see you soon' },
    });
    services.api.parseAddress = async () => ({ address: {}, uncertain: [] });
    await typeText('Full name', 'Jo');
    await pressButton('Paste address');
    await screen.findByText(/couldn’t find an address/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Jo');
  });

  test('an uncertain field is marked until it is edited', async () => {
    const { services } = await openAddressStep({
      services: { readClipboard: async () => 'an address' },
    });
    services.api.parseAddress = async () => ({ address: BOSTON_RECIPIENT, uncertain: ['city'] });
    await pressButton('Paste address');
    await screen.findByText('Please check this');
    await typeText('City', 'Cambridge');
    expect(screen.queryByText('Please check this')).toBeNull();
  });
});

describe('Checkout', () => {
  test('the typed card reaches the payment service normalized', async () => {
    const { services } = await openCheckout();
    await payWithCard();
    await screen.findByText('Label ready');
    expect(services.confirmPayment.mock.calls[0][1]).toMatchObject({
      number: NEW_CARD.number,
      expiry: { month: '04', year: '2040' },
    });
  });

  test('a mistyped card number starts no purchase', async () => {
    const { fakeApi } = await openCheckout();
    await payWithCard('4242 4242 4242 4241');
    await screen.findByText('Check the card number.');
    expect(fakeApi.getAccount().purchases).toHaveLength(1);
  });

  test('no wallet is offered where none is available', async () => {
    await openCheckout();
    await screen.findByLabelText('Card number');
    expect(screen.queryByText('Apple Pay')).toBeNull();
  });

  test('an app killed before the card was confirmed reopens on a canceled purchase', async () => {
    const confirmPayment = jest.fn(() => new Promise(() => {}));
    const { app, launchApp, fakeApi } = await openCheckout({ services: { confirmPayment } });
    await payWithCard();
    await waitFor(() => expect(confirmPayment).toHaveBeenCalled());
    app.unmount();

    launchApp();
    await screen.findByText('No label, no charge');
    expect(fakeApi.getAccount().purchases.at(-1).status).toBe('failed');
  });

  test('a slow quote shows a spinner and then a retry', async () => {
    const { fakeApi, launchApp } = await createPhone();
    await buyLabelThrough(fakeApi);
    const quote = fakeApi.delayCall('quoteShipment');
    launchApp();
    await pressButton(/^Ship again/);
    await screen.findByText('Getting USPS prices…');

    quote.reject(new AppError('timeout'));
    fakeApi.restoreCall('quoteShipment');
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Pay $8.00' })).toBeOnTheScreen();
  });
});

describe('Ship again on an order’s label', () => {
  const ORDER_ID = '6f1f0c0e-4c0b-4c53-9d0a-2b1f3c4d5e6f';

  test.each([
    ['failed', ORDER_ID],
    ['delivered', null],
  ])('a %s label gives the order id %s', async (status, expectedOrderId) => {
    const { fakeApi, launchApp } = await createPhone();
    await buyLabelThrough(fakeApi, { order_id: ORDER_ID });
    fakeApi.getAccount().labels[0].status = status;
    launchApp();
    await pressButton(/^Ship again/);
    await screen.findByRole('button', { name: /^Pay \$/ });
    expect(fakeApi.getAccount().quotes.at(-1).shipment.order_id).toBe(expectedOrderId);
  });
});

describe('the session', () => {
  test('a wrong password shows inline', async () => {
    (await createPhone({ signedIn: false })).launchApp();
    await typeText('Email', 'robin@example.com');
    await typeText('Password', 'wrong');
    await pressButton('Sign in');
    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  });

  test('a 401 returns to Sign in and forgets the token', async () => {
    const { fakeApi, services, launchApp } = await createPhone();
    fakeApi.expireSessions();
    launchApp();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(await services.sessionStorage.load()).toBeNull();
  });
});
