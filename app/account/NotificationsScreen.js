import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import NotificationHint from '../../components/tracking/NotificationHint';
import NotificationPrompt from '../../components/tracking/NotificationPrompt';
import NotificationSwitch from '../../components/tracking/NotificationSwitch';

export default function NotificationsScreen() {
  const { t } = useTranslation('tracking');
  return (
    <Screen title={t('settings.title')}>
      <NotificationHint />
      <NotificationPrompt />
      <SectionTitle title={t('settings.section')} />
      <RowGroup>
        <NotificationSwitch preference="notify_out_for_delivery" icon="map-pin" />
        <NotificationSwitch preference="notify_delivery" icon="check-circle" />
        <NotificationSwitch preference="notify_exception" icon="alert-triangle" />
      </RowGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('settings.emailFallback')}
      </AppText>
    </Screen>
  );
}
