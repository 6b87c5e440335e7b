import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { createLinks } from '../../../services/links';
import { sessionStorage } from '../../../services/sessionStorage';

jest.mock('expo-linking');
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

describe('secure storage', () => {
  test('a saved session loads again', async () => {
    await sessionStorage.save({ token: 'secret', userId: 'user' });
    SecureStore.getItemAsync.mockResolvedValue(SecureStore.setItemAsync.mock.calls[0][1]);
    expect(await sessionStorage.load()).toEqual({ token: 'secret', userId: 'user' });
  });

  test('an empty store loads as no session', async () => {
    SecureStore.getItemAsync.mockResolvedValue(null);
    expect(await sessionStorage.load()).toBeNull();
  });
});

describe('deep links', () => {
  function subscribeToPaths(initialUrl) {
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    return new Promise((resolve) => createLinks({ appUrl: 'parcelwren://' }).subscribe(resolve));
  }

  beforeEach(() => WebBrowser.maybeCompleteAuthSession.mockReturnValue({ type: 'failed' }));

  test('the link that launched the app is reported as a path', async () => {
    expect(await subscribeToPaths('parcelwren://labels/42')).toBe('labels/42');
  });

  test('a later link is reported with its query', async () => {
    const firstPath = subscribeToPaths(null);
    Linking.addEventListener.mock.lastCall[1]({ url: 'parcelwren:///email-link?token=abc' });
    expect(await firstPath).toBe('email-link?token=abc');
  });

  test('closing the browser resolves an auth session with null', async () => {
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    const links = createLinks({ appUrl: 'parcelwren://' });
    expect(await links.openAuthSession('https://bank.example', 'payment-return')).toBeNull();
    expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
      'https://bank.example',
      'parcelwren://payment-return',
    );
  });
});
