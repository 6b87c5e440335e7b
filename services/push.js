import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../locales';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PushPermission `undetermined` means that the
 *   system prompt can still be shown.
 * @typedef {{id: string, title: string, body: string, path?: string}} AppNotification
 * @typedef {(listener: (notification: AppNotification) => void) => () => void} Subscribe
 *   Returns a function that unsubscribes.
 *
 * @typedef {object} Push
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {() => Promise<string | null>} getToken Null when remote push is unavailable.
 * @property {(notification: AppNotification) => Promise<boolean>} showNotification Resolves with
 *   whether the user can see it.
 * @property {Subscribe} onNotification For each notification that arrives while the app is open.
 * @property {Subscribe} onNotificationOpened For each tap, including one that launched the app.
 * @property {boolean} hasSystemBanner When false, the app draws a banner for `onNotification`.
 * @property {(() => Promise<void>) | null} openSettings Null where the platform has no such call.
 */

const ANDROID_CHANNEL_ID = 'alerts';

// Android shows no banner for a silent notification.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('tracking:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAndroidChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status 'denied' before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function parseNotification({ request: { identifier, content } }) {
  return { id: identifier, title: content.title, body: content.body, path: content.data?.path };
}

/** @returns {Push} */
export function createPush() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    hasSystemBanner: true,
    getPermission,
    openSettings: () => Linking.openSettings(),

    async requestPermission() {
      // expo-notifications requires a channel before Android's prompt.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },

    async getToken() {
      try {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return `${type}:${data}`;
      } catch {
        // Expected in Expo Go on Android, and in a build without Firebase or the APNs entitlement.
        return null;
      }
    },

    async showNotification({ id, title, body, path }) {
      if ((await getPermission()) !== 'granted') return false;
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        // A repeated identifier replaces the earlier notification.
        identifier: id,
        content: { title, body, data: { path }, sound: true },
        // A trigger with only a channel fires at once, on both platforms.
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
      return true;
    },

    onNotification(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(parseNotification(notification)),
      );
      return () => subscription.remove();
    },

    onNotificationOpened(listener) {
      function handleResponse({ notification }) {
        // Otherwise the next subscriber, after another sign-in, would open it again.
        Notifications.clearLastNotificationResponse();
        listener(parseNotification(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // A tap that launched the app, or was made while signed out, preceded this subscription.
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) handleResponse(earlierResponse);
      return () => subscription.remove();
    },
  };
}
