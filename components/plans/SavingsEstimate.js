import { formatCents } from '@parcelwren/rules/money';
import { computeBreakEvenCents, SAVINGS_WINDOW_DAYS } from '@parcelwren/rules/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { compareSavingWithCost, formatShortCents } from '../../utils/planPrices';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import AmountBar from './AmountBar';

const VERDICT_PROPS = {
  noLabels: { icon: 'package', tone: 'neutral' },
  noPrice: { icon: 'tag', tone: 'accent' },
  pays: { icon: 'trending-up', tone: 'success' },
  doesNotPay: { icon: 'info', tone: 'neutral' },
};

function getVerdict(labelCount, comparison) {
  if (labelCount === 0) return 'noLabels';
  if (!comparison) return 'noPrice';
  return comparison.coversCost ? 'pays' : 'doesNotPay';
}

/** What Plus would have saved on a free user's own labels, against the price of `product`. */
export default function SavingsEstimate({ overview: { savings, discount }, product }) {
  const { t } = useTranslation('plans');
  const { label_count: labelCount, estimated_cents: savingCents } = savings.recent;
  const comparison = compareSavingWithCost(savingCents, product);
  const verdict = getVerdict(labelCount, comparison);
  const breakEvenCents =
    comparison &&
    computeBreakEvenCents(comparison.costCents, {
      basisPoints: discount.basis_points,
      monthlyCapCents: discount.monthly_cap_cents,
    });

  return (
    <Card>
      <ListRow
        {...VERDICT_PROPS[verdict]}
        title={t(`estimate.${verdict}`, { saving: formatCents(savingCents) })}
        subtitle={t('estimate.basis', { count: labelCount, days: SAVINGS_WINDOW_DAYS })}
        style={styles.header}
      />
      {comparison && labelCount > 0 && (
        <>
          <AmountBar
            label={t('estimate.saving')}
            value={formatCents(savingCents)}
            amountCents={savingCents}
            maxCents={comparison.maxCents}
          />
          <AmountBar
            label={t(`estimate.cost.${product.period}`)}
            value={formatCents(comparison.costCents)}
            amountCents={comparison.costCents}
            maxCents={comparison.maxCents}
            color="outline"
          />
        </>
      )}
      {Boolean(breakEvenCents) && (
        <AppText variant="caption" color="secondaryText">
          {t('estimate.breakEven', {
            amount: formatShortCents(Math.ceil(breakEvenCents / 100) * 100),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 0 },
});
