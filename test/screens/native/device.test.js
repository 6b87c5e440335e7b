import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { createConnectivity } from '../../../services/connectivity';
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

describe('connectivity', () => {
  function checkStatus(networkState) {
    return new Promise((resolve) => {
      const unsubscribe = createConnectivity({ apiUrl: 'https://api.example' }).subscribe(
        (status) => {
          resolve(status);
          setImmediate(unsubscribe);
        },
      );
      NetInfo.addEventListener.mock.lastCall[0](networkState);
    });
  }

  test('a network that the system has not validated is online when our server answers', async () => {
    jest.spyOn(axios, 'head').mockResolvedValue({ status: 200 });
    expect(await checkStatus({ isConnected: true, isInternetReachable: false })).toBe('online');
  });

  test('a working network without our server is told apart from no network', async () => {
    jest.spyOn(axios, 'head').mockRejectedValue(new Error('Network Error'));
    expect(await checkStatus({ isConnected: true, isInternetReachable: true })).toBe(
      'serverUnreachable',
    );
    expect(await checkStatus({ isConnected: false })).toBe('deviceOffline');
  });
});
