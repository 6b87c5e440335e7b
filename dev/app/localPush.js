/**
 * The real push service with a fake token. To show a notification from a test or the debugger, call
 * `fireNotification({id, title: 'Delivered', body, path: 'labels/ID'})`.
 *
 * @param {import('../../services/push').Push} realPush
 */
export function createLocalPush(realPush) {
  globalThis.fireNotification = realPush.showNotification;
  return { ...realPush, getToken: async () => 'local:fake-push-token' };
}
