import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = { danger: 'alert-circle', warning: 'alert-triangle', success: 'check-circle' };

/** A tinted message with a left bar. `action` is `{label, onPress}`. */
export default function Notice({ tone = 'info', icon, title, message, action }) {
  const { colors } = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert && (title ?? message));
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`], borderLeftColor: colors[tone] },
      ]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} color={tone} />
      <View style={styles.text}>
        {Boolean(title) && <AppText variant="strong">{title}</AppText>}
        {Boolean(message) && <AppText>{message}</AppText>}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="strong" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderLeftWidth: 4,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
