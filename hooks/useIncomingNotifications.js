import { useEffect } from 'react';
import { useLiveEvent } from '../contexts/liveUpdates';
import { useServices } from '../contexts/services';
import { openLink } from '../stores/pendingLink';

/** Shows the notifications that arrive by socket, and opens the link of a tapped notification. */
export function useIncomingNotifications() {
  const { push } = useServices();

  // After `false`, the server falls back to remote push or email.
  useLiveEvent('notification', (notification, acknowledge) => {
    push.showNotification(notification).then(acknowledge, () => acknowledge(false));
  });

  useEffect(() => push.onNotificationOpened(({ path }) => openLink(path)), [push]);
}
