const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' };

// Safari on iOS has no Notification API. The app's own banner works there without a permission.
async function getPermission() {
  return PERMISSIONS[window.Notification?.permission ?? 'granted'];
}

/**
 * expo-notifications cannot display a notification in a browser. A visible tab draws the app's own
 * banner, and a hidden tab uses the Notification API.
 *
 * @returns {import('./push').Push}
 */
export function createPush() {
  const events = new EventTarget();

  function emitEvent(type, notification) {
    events.dispatchEvent(new CustomEvent(type, { detail: notification }));
  }

  function addListener(type, listener) {
    const handleEvent = (event) => listener(event.detail);
    events.addEventListener(type, handleEvent);
    return () => events.removeEventListener(type, handleEvent);
  }

  function showBrowserNotification(notification) {
    const { id, title, body } = notification;
    const browserNotification = new Notification(title, { body, tag: id });
    browserNotification.addEventListener('click', () => {
      browserNotification.close();
      window.focus();
      emitEvent('opened', notification);
    });
  }

  return {
    hasSystemBanner: false,
    openSettings: null,
    getPermission,
    getToken: async () => null,
    onNotification: (listener) => addListener('received', listener),
    onNotificationOpened: (listener) => addListener('opened', listener),

    async requestPermission() {
      await window.Notification?.requestPermission();
      return getPermission();
    },

    async showNotification(notification) {
      if ((await getPermission()) === 'denied') return false;
      if (!document.hidden) {
        emitEvent('received', notification);
        return true;
      }
      if (window.Notification?.permission !== 'granted') return false;
      showBrowserNotification(notification);
      return true;
    },
  };
}
