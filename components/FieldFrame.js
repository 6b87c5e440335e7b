import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import FieldMessage from './FieldMessage';

/** The outline, label and message around an input. It belongs on a card or a sheet. */
export default function FieldFrame({ label, focused, invalid, error, warning, hint, children }) {
  const { colors } = useTheme();
  let tone = null;
  if (warning) tone = 'warning';
  if (focused) tone = 'accent';
  if (error || invalid) tone = 'danger';
  return (
    <View>
      <AppText
        aria-hidden
        variant="label"
        color={tone ?? 'secondaryText'}
        style={[styles.label, { backgroundColor: colors.card }]}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          tone && styles.emphasizedFrame,
          { borderColor: colors[tone ?? 'outline'] },
        ]}
      >
        {children}
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 10,
    marginBottom: -9,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  emphasizedFrame: { padding: 0, borderWidth: 2 },
});
