import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill. Given `selected`, it is a toggle that shows a checkmark when on. */
export default function Chip({ label, icon, selected, ...props }) {
  const { colors } = useTheme();
  const contentColor = selected ? 'onAccent' : 'text';
  const iconName = selected ? 'check' : icon;
  const pillColors = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        {iconName && <Icon name={iconName} size={14} color={contentColor} />}
        <AppText variant="label" color={contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});
