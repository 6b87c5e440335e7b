import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPush } from '../../../services/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const NOTIFICATION = { id: 'id-1', title: 'Delivered', body: 'It has arrived.', path: 'labels/1' };
const CONTENT = { title: 'Delivered', body: 'It has arrived.', data: { path: 'labels/1' } };
const EXPO_NOTIFICATION = { request: { identifier: 'id-1', content: CONTENT } };

let push;
let listener;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  push = createPush();
  listener = jest.fn();
});

test('creating the service shows no prompt', () => {
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a notification shows a banner while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['an accepted prompt', 'granted', GRANTED],
  ['a refused prompt', 'denied', DENIED],
  [
    'iOS before the prompt',
    'undetermined',
    { ...DENIED, status: 'undetermined', canAskAgain: true },
  ],
  ['Android 13 before the prompt', 'undetermined', { ...DENIED, canAskAgain: true }],
  ['Android with the app’s notifications disabled', 'denied', { ...GRANTED, status: 'denied' }],
])('%s is read as %s', async (description, expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await push.getPermission()).toBe(expectedPermission);
});

test('a blocked channel counts as denied on Android only', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await push.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
});

test('a channel is created before the prompt on Android only', async () => {
  expect.assertions(1);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
  await push.requestPermission();
});

test('the token names its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  expect(await push.getToken()).toBe(`${Platform.OS}:abc`);
});

test('the token is null where remote push is not configured', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));
  expect(await push.getToken()).toBeNull();
});

test('a notification is presented at once, with its path', async () => {
  expect(await push.showNotification(NOTIFICATION)).toBe(true);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { ...CONTENT, sound: true },
    trigger: { channelId: 'alerts' },
  });
});

test('a notification is reported as not shown without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  expect(await push.showNotification(NOTIFICATION)).toBe(false);
});

test('an arriving notification reaches onNotification', () => {
  push.onNotification(listener);
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;
  emitNotification(EXPO_NOTIFICATION);
  expect(listener).toHaveBeenCalledWith(NOTIFICATION);
});

test('a tap reaches onNotificationOpened', () => {
  push.onNotificationOpened(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: EXPO_NOTIFICATION });
  expect(listener).toHaveBeenCalledWith(NOTIFICATION);
});

test('the tap that launched the app reaches only the first subscriber', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: EXPO_NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  push.onNotificationOpened(listener);
  push.onNotificationOpened(listener);
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});
