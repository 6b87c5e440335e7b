import unionBy from 'lodash/unionBy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/services';
import { useTheme } from '../../contexts/theme';
import { openLink } from '../../stores/pendingLink';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/**
 * Shows notifications, newest first, where the system has no banner. Each stays until it is opened
 * or dismissed, because no notification center keeps a copy, so the strip covers no other control.
 */
export default function NotificationBanner() {
  const { t } = useTranslation('tracking');
  const { push } = useServices();
  const { colors } = useTheme();
  const [notifications, setNotifications] = useState([]);
  const [notification] = notifications;

  useEffect(() => {
    // A notification replaces any earlier one about the same label or order.
    return push.onNotification((received) => {
      setNotifications((earlier) => unionBy([received], earlier, 'path'));
    });
  }, [push]);

  function dismissNotification() {
    setNotifications((current) => current.filter(({ id }) => id !== notification.id));
  }

  function openNotification() {
    openLink(notification.path);
    dismissNotification();
  }

  if (!notification) return null;
  return (
    <View role="alert" style={{ backgroundColor: colors.gradientEnd }}>
      <View style={styles.row}>
        <Touchable style={styles.message} onPress={openNotification}>
          <Icon name="bell" color="onGradient" />
          <View style={styles.text}>
            <AppText variant="strong" color="onGradient">
              {notification.title}
            </AppText>
            <AppText variant="caption" color="onGradient">
              {notification.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="x"
          label={t('dismiss')}
          color="onGradient"
          onPress={dismissNotification}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
