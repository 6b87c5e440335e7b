/** An in-memory Push. Tests set `permission`, and `launchNotification` for a cold start by a tap. */
export function createFakePush({ permission = 'undetermined' } = {}) {
  const push = {
    permission,
    launchNotification: null,
    hasSystemBanner: true,
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => {
      push.permission = 'granted';
      return push.permission;
    }),
    getToken: async () => 'ios:fake-token',
    showNotification: jest.fn(async () => push.permission === 'granted'),
    onNotification: () => jest.fn(),
    onNotificationOpened(listener) {
      if (push.launchNotification) listener(push.launchNotification);
      return jest.fn();
    },
    openSettings: jest.fn(),
  };
  return push;
}
