import { formatCents } from '@parcelwren/rules/money';
import { SAVINGS_WINDOW_DAYS } from '@parcelwren/rules/plans';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareSavingWithCost } from '../../utils/planPrices';
import AppText from '../AppText';
import Divider from '../Divider';
import SectionCard from '../SectionCard';
import CapUsage from './CapUsage';
import SavingsChart from './SavingsChart';

/** A subscriber's savings so far, and whether the recent ones cover the price. */
export default function SavingsSummary({ overview: { savings, discount, subscription }, product }) {
  const { t } = useTranslation('plans');
  // A test purchase earns no discount, which SubscriptionNotice explains.
  if (!discount.is_active) return null;

  const hasSavings = savings.total_cents > 0;
  const comparison = compareSavingWithCost(savings.recent.saved_cents, product);

  function describeRecentSavings() {
    if (!hasSavings) return t('savings.none');
    const values = { saving: formatCents(savings.recent.saved_cents), days: SAVINGS_WINDOW_DAYS };
    if (!comparison) return t('savings.recent', values);
    const stringKey = comparison.coversCost ? 'savings.coversCost' : 'savings.belowCost';
    return t(stringKey, { ...values, cost: formatCents(comparison.costCents) });
  }

  return (
    <SectionCard icon="trending-up" title={t('savings.title')}>
      <View>
        <AppText variant="hero">{formatCents(savings.total_cents)}</AppText>
        <AppText color="secondaryText">{describeRecentSavings()}</AppText>
      </View>
      {hasSavings && <SavingsChart months={savings.months} />}
      <Divider />
      <CapUsage discount={discount} />
    </SectionCard>
  );
}
