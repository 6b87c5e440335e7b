import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/services';
import { useIsOnline } from '../stores/connection';
import { useUpdateAccount, useUser } from './account';
import { useNotificationPermission } from './notificationPermission';

/**
 * Stores this device's token on the account while permission is granted. Removing it otherwise
 * makes the server email the alerts that the device would discard. A failed save is retried at the
 * next launch or reconnection.
 */
export function usePushTokenRegistration() {
  const { push } = useServices();
  const { push_token: storedToken } = useUser();
  const { mutate: updateAccount } = useUpdateAccount();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const isTokenNeeded = permission === 'granted' || Boolean(permission && storedToken);

  // Not a dependency of the effect, or two devices would keep replacing each other's token.
  const saveToken = useEffectEvent((token) => {
    if (permission === 'granted' && token !== storedToken) updateAccount({ push_token: token });
    if (permission !== 'granted' && token === storedToken) updateAccount({ push_token: null });
  });

  useEffect(() => {
    if (!isOnline || !isTokenNeeded) return undefined;
    let isCanceled = false;
    push.getToken().then((token) => {
      if (token && !isCanceled) saveToken(token);
    });
    return () => {
      isCanceled = true;
    };
  }, [push, permission, isOnline, isTokenNeeded]);
}
