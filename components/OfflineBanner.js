import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { useConnectionStore } from '../stores/connection';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useConnectionStore((state) => state.status);
  if (status === 'online') return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningTint }]}
    >
      <Icon
        name={status === 'deviceOffline' ? 'wifi-off' : 'cloud-off'}
        size={16}
        color="warning"
      />
      <AppText variant="label" color="warning" maxFontSizeMultiplier={1.4}>
        {t(`connection.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
