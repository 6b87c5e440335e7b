import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { createPhone } from '../support/renderApp';

// The JavaScript of expo-web-browser and expo-linking runs. Only the native module is replaced,
// which has to be registered before the library loads.
const nativeBrowser = { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() };
globalThis.expo.modules.ExpoWebBrowser = nativeBrowser;
const { createLinks } = jest.requireActual('../../../services/links');

/** Returns a function that sends an event to the current listeners of `emitter`. */
function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

/** iOS reports the outcome only as the result of the auth session. */
function createIosBrowser() {
  let resolveSession;
  nativeBrowser.openAuthSessionAsync
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (resolveSession = resolve)));
  return {
    open: nativeBrowser.openAuthSessionAsync,
    redirectTo: (url) => act(async () => resolveSession({ type: 'success', url })),
    close: () => act(async () => resolveSession({ type: 'cancel' })),
  };
}

/** Android opens a Custom Tab. Its redirect is a Linking event, which every listener receives. */
function createAndroidBrowser() {
  const emitUrl = captureListeners(Linking);
  const emitAppState = captureListeners(AppState);
  nativeBrowser.openBrowserAsync.mockReset().mockResolvedValue({ type: 'opened' });
  return {
    open: nativeBrowser.openBrowserAsync,
    async redirectTo(url) {
      await emitUrl({ url });
      await emitAppState('active');
    },
    close: () => emitAppState('active'),
  };
}

async function createPhoneWithLinks() {
  const links = {
    ...createLinks({ appUrl: 'parcelwren://' }),
    emit: (path) => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`parcelwren://${path}`),
  };
  return createPhone({ services: { links } });
}

async function openConsentPage() {
  const browser = Platform.OS === 'ios' ? createIosBrowser() : createAndroidBrowser();
  const phone = await createPhoneWithLinks();
  const claimStore = jest.spyOn(phone.fakeApi.api, 'claimStore');
  phone.launchApp('orders');
  fireEvent.press(await screen.findByText('Connect eBay store'));
  await waitFor(() => expect(browser.open).toHaveBeenCalled());
  // The fake API's consent URL is its return link.
  const [returnUrl] = browser.open.mock.lastCall;
  return { browser, claimStore, returnUrl };
}

test('the return link claims the store once and shows its orders', async () => {
  const { browser, claimStore, returnUrl } = await openConsentPage();
  await browser.redirectTo(returnUrl);
  expect(await screen.findByText('Awaiting shipment · 2')).toBeOnTheScreen();
  expect(claimStore).toHaveBeenCalledTimes(1);
});

test('closing the browser lets the seller start again', async () => {
  const { browser } = await openConsentPage();
  await browser.close();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Connect eBay store' })).toBeEnabled(),
  );
});

test('a return link that launches the app connects the store', async () => {
  const phone = await createPhoneWithLinks();
  const { url } = await phone.fakeApi.api.beginStoreConnection();
  phone.launchApp(url.replace('parcelwren://', ''));
  expect(await screen.findByText('Awaiting shipment · 2')).toBeOnTheScreen();
});
