import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import IconTile from './IconTile';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <AppText role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  message: { maxWidth: 320, marginBottom: SPACING.xs },
  actions: { minWidth: 240, maxWidth: '100%', gap: SPACING.sm },
});
