import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { border: 'outline', text: 'text' },
  tinted: { fill: 'accentTint', text: 'accent' },
  text: { text: 'accent' },
  danger: { fill: 'dangerTint', text: 'danger' },
  wallet: { fill: 'walletButton', text: 'onWalletButton' },
  onGradient: { fill: 'onGradient', text: 'gradientEnd' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        busy && styles.busy,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !busy && <Icon name={icon} size={compact ? 16 : 20} color={text} />}
      <AppText variant={compact ? 'strong' : 'title'} color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 56, paddingHorizontal: SPACING.lg },
  compact: { paddingHorizontal: 10 },
  busy: { opacity: 0.85 },
});
