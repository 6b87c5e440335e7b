import { useServices } from '../../contexts/services';
import { useIncomingNotifications } from '../../hooks/useIncomingNotifications';
import { usePushTokenRegistration } from '../../hooks/usePushTokenRegistration';
import NotificationBanner from './NotificationBanner';

/** Mounted once, beside the navigator, while a user is signed in. */
export default function NotificationListener() {
  const { push } = useServices();
  useIncomingNotifications();
  usePushTokenRegistration();
  return push.hasSystemBanner ? null : <NotificationBanner />;
}
