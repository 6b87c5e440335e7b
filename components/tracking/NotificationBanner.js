import unionBy from 'lodash/unionBy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/services';
import { useTheme } from '../../contexts/theme';
import { openLink } from '../../stores/pendingLink';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

/**
 * Shows notifications one at a time where the system has no banner. Each stays until it is opened
 * or closed, because no notification center keeps a copy.
 */
export default function NotificationBanner() {
  const { t } = useTranslation('tracking');
  const { push } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [queue, setQueue] = useState([]);
  const [notification] = queue;

  useEffect(() => {
    return push.onNotification((received) =>
      setQueue((queued) => unionBy(queued, [received], 'id')),
    );
  }, [push]);

  function dismissNotification() {
    setQueue((queued) => queued.slice(1));
  }

  function openNotification() {
    openLink(notification.path);
    dismissNotification();
  }

  if (!notification) return null;
  return (
    <View role="alert" style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
      <Card style={[styles.card, { borderColor: colors.accent }]}>
        <ListRow
          icon="bell"
          title={notification.title}
          subtitle={notification.body}
          trailing={null}
          style={styles.message}
          onPress={openNotification}
        />
        <IconButton
          icon="x"
          label={t('dismiss')}
          color="secondaryText"
          onPress={dismissNotification}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  card: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
