import { PLANS } from '@parcelwren/rules/plans';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { formatBasisPoints, formatShortCents } from '../../utils/planPrices';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const PLAN_COLUMN_WIDTH = '25%';
const PLAN_COLORS = { free: 'text', plus: 'accent' };

/** One plan's column: a `{text, icon?}` cell for each feature. */
function describePlan(t, limits, discount) {
  const included = { text: t('comparison.included'), icon: 'check' };
  const excluded = { text: t('comparison.excluded'), color: 'secondaryText' };
  return {
    shipping: included,
    fee: { text: t('comparison.noFee') },
    discount: limits.hasDiscount ? { text: formatBasisPoints(discount.basis_points) } : excluded,
    batchSize: { text: String(limits.maxBatchSize) },
    savedPackages: { text: String(limits.maxSavedPackages) },
    shippingNotice: limits.hasShippingNotice ? included : excluded,
  };
}

function Cell({ plan, text, icon, color = PLAN_COLORS[plan] }) {
  return (
    <View role="cell" style={[styles.planColumn, styles.cell]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant={plan === 'plus' ? 'strong' : 'body'}
        color={color}
        maxFontSizeMultiplier={1.5}
      >
        {text}
      </AppText>
    </View>
  );
}

function HeaderRow({ currentPlan }) {
  const { t } = useTranslation('plans');
  return (
    <View role="row" style={[styles.row, styles.headerRow]}>
      <AppText
        role="columnheader"
        variant="title"
        maxFontSizeMultiplier={1.5}
        style={styles.featureColumn}
      >
        {t('comparison.title')}
      </AppText>
      {Object.keys(PLANS).map((plan) => (
        <View key={plan} role="columnheader" style={styles.planColumn}>
          <AppText variant="title" color={PLAN_COLORS[plan]} maxFontSizeMultiplier={1.5}>
            {t(`comparison.plans.${plan}`)}
          </AppText>
          {plan === currentPlan && (
            <AppText variant="tab" color="secondaryText" align="center">
              {t('comparison.current')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

export default function PlanComparison({ overview: { plan, discount } }) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const { free, plus } = mapValues(PLANS, (limits) => describePlan(t, limits, discount));

  return (
    <Card>
      <View>
        <View style={[styles.plusHighlight, { backgroundColor: colors.accentTint }]} />
        <View role="table" aria-label={t('comparison.title')}>
          <HeaderRow currentPlan={plan} />
          {Object.keys(free).map((feature) => {
            const name = t(`comparison.features.${feature}`);
            return (
              <View
                key={feature}
                accessible
                role="row"
                aria-label={t('comparison.row', {
                  name,
                  free: free[feature].text,
                  plus: plus[feature].text,
                })}
                style={[styles.row, styles.featureRow, { borderTopColor: colors.divider }]}
              >
                <AppText role="rowheader" style={styles.featureColumn}>
                  {name}
                </AppText>
                <Cell plan="free" {...free[feature]} />
                <Cell plan="plus" {...plus[feature]} />
              </View>
            );
          })}
        </View>
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('comparison.footnote', { cap: formatShortCents(discount.monthly_cap_cents) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  plusHighlight: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PLAN_COLUMN_WIDTH,
    borderRadius: RADIUS.button,
  },
  row: { flexDirection: 'row', paddingVertical: SPACING.md },
  headerRow: { alignItems: 'flex-start' },
  featureRow: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  featureColumn: { flex: 1 },
  planColumn: { width: PLAN_COLUMN_WIDTH, alignItems: 'center' },
  cell: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xs },
});
