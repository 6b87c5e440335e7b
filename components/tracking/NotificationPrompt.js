import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/notificationPermission';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import ListRow from '../ListRow';

/** Offers notifications for as long as the system prompt can be shown. */
export default function NotificationPrompt() {
  const { t } = useTranslation('tracking');
  const permission = useNotificationPermission();
  const request = useRequestNotificationPermission();

  if (permission !== 'undetermined') return null;
  return (
    <Card>
      <ListRow
        icon="bell"
        title={t('prompt.title')}
        subtitle={t('prompt.message')}
        style={styles.row}
      />
      <ErrorNotice error={request.error} />
      <Button
        compact
        variant="tinted"
        label={t('prompt.action')}
        busy={request.isPending}
        onPress={() => request.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
