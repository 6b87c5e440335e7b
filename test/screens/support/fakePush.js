import { EventEmitter } from 'node:events';

/** An in-memory Push. Tests set `permission` and `promptResult`, and call `tapNotification`. */
export function createFakePush({ permission = 'undetermined', promptResult = 'granted' } = {}) {
  const events = new EventEmitter();

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return () => {
      events.off(eventName, listener);
    };
  }

  const push = {
    permission,
    hasSystemBanner: true,
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => {
      push.permission = promptResult;
      return promptResult;
    }),
    getToken: async () => 'ios:fake-token',
    showNotification: jest.fn(async () => push.permission === 'granted'),
    onNotification: (listener) => addListener('received', listener),
    onNotificationOpened: (listener) => addListener('opened', listener),
    openSettings: jest.fn(),
    tapNotification: (notification) => events.emit('opened', notification),
  };
  return push;
}
