import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { formatDate, joinDetails } from '../../utils/format';
import { formatBasisPoints, formatShortCents } from '../../utils/planPrices';
import AppText from '../AppText';
import WrenMark from '../WrenMark';

/** The offer for a free user, and the subscription's state for a subscriber. */
export default function PlanHero({
  overview: { plan, subscription, discount },
  subscribedProduct,
}) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const isSubscriber = plan === 'plus';
  const stringKey = isSubscriber ? subscription.state : 'offer';
  const periodName =
    isSubscriber && subscribedProduct && t(`products.${subscribedProduct.period}.name`);
  const values = isSubscriber
    ? { date: formatDate(subscription.expires_at), store: t(`stores.${subscription.store}`) }
    : {
        percent: formatBasisPoints(discount.basis_points),
        cap: formatShortCents(discount.monthly_cap_cents),
      };

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.brand}>
        <WrenMark size={28} color="onGradient" />
        <AppText variant="strong" color="onGradient">
          {joinDetails(t('productName'), periodName)}
        </AppText>
      </View>
      <AppText role="heading" aria-level={2} variant="hero" color="onGradient">
        {t(`hero.${stringKey}.title`, values)}
      </AppText>
      <AppText color="onGradient">{t(`hero.${stringKey}.message`, values)}</AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
});
