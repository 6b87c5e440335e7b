import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';
import OfflineBanner from '../OfflineBanner';
import ScrollArea from '../ScrollArea';
import WrenMark from '../WrenMark';

export default function AuthLayout({ title, subtitle, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.card }]}>
      <OfflineBanner />
      <ScrollArea>
        <View style={styles.content}>
          <View style={styles.brand}>
            <WrenMark size={64} />
            <AppText variant="section" color="accent">
              {t('appName')}
            </AppText>
          </View>
          <View style={styles.heading}>
            <AppText role="heading" aria-level={1} variant="hero" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText color="secondaryText">{subtitle}</AppText>
          </View>
          {children}
        </View>
        {footer}
      </ScrollArea>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: SPACING.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: -SPACING.sm },
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
