import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/services';
import { useNotificationPermission } from '../../hooks/notificationPermission';
import Notice from '../Notice';

/** Explains how to allow notifications. Renders nothing unless permission is denied. */
export default function NotificationHint() {
  const { t } = useTranslation('tracking');
  const { openSettings } = useServices().push;
  const permission = useNotificationPermission();

  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="bell-off"
      title={t('hint.title')}
      message={openSettings ? t('hint.device') : t('hint.browser')}
      action={openSettings && { label: t('hint.openSettings'), onPress: () => openSettings() }}
    />
  );
}
