import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { translateMessage } from '../locales';
import AppText from './AppText';
import Icon from './Icon';

/** The line under a field: its `error`, or else its `warning`, or else its `hint`. */
export default function FieldMessage({ error, warning, hint }) {
  const text = error ? translateMessage(error) : warning || hint;
  useAnnouncement(error && text);
  if (!text) return null;

  let variant = { color: 'secondaryText' };
  if (warning) variant = { color: 'warning', icon: 'help-circle' };
  if (error) variant = { color: 'danger', icon: 'alert-circle' };
  return (
    <View role={error ? 'alert' : undefined} aria-live="polite" style={styles.row}>
      {variant.icon && (
        <View style={styles.icon}>
          <Icon name={variant.icon} size={14} color={variant.color} />
        </View>
      )}
      <AppText variant="caption" color={variant.color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  icon: { paddingTop: 2 },
});
