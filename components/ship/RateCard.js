import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatService, formatWeight } from '../../utils/format';
import { formatDeliveryEstimate, getCounterSavingCents } from '../../utils/rates';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import WrapRow from '../WrapRow';

const EXPLAINED_PRICING = ['cubic', 'dimensional', 'oversized'];

function PriceNotes({ rate }) {
  const { t } = useTranslation('ship', { keyPrefix: 'rates' });
  const notes = [...rate.fees, ...rate.extras]
    .filter((charge) => charge.amount_cents > 0)
    .map((charge) => t(`includes.${charge.code}`, { amount: formatCents(charge.amount_cents) }));
  if (EXPLAINED_PRICING.includes(rate.pricing)) {
    notes.unshift(t(`pricing.${rate.pricing}`, { weight: formatWeight(rate.billed_weight_oz) }));
  }
  if (notes.length === 0) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      {notes.join(' ')}
    </AppText>
  );
}

export default function RateCard({ rate, isCheapest, isFastest, onPress }) {
  const { t } = useTranslation('ship', { keyPrefix: 'rates' });
  const savingCents = getCounterSavingCents(rate);
  const hasDiscount = rate.discount_cents > 0;
  return (
    <Card testID="rate" style={styles.card} onPress={onPress}>
      {(isCheapest || isFastest || hasDiscount) && (
        <WrapRow>
          {isCheapest && <Badge tone="success" icon="dollar-sign" label={t('cheapest')} />}
          {isFastest && <Badge tone="info" icon="zap" label={t('fastest')} />}
          {hasDiscount && (
            <Badge
              tone="accent"
              icon="star"
              label={t('plusDiscount', { amount: formatCents(rate.discount_cents) })}
            />
          )}
        </WrapRow>
      )}
      <View>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.service}>
            {formatService(rate.service)}
          </AppText>
          <View style={styles.price}>
            <AppText variant="section">{formatCents(rate.amount_cents)}</AppText>
            <Icon name="chevron-right" color="secondaryText" />
          </View>
        </View>
        <AppText color="secondaryText">{formatDeliveryEstimate(rate)}</AppText>
        {savingCents > 0 && (
          <AppText color="success">
            {t('counterSaving', { amount: formatCents(savingCents) })}
          </AppText>
        )}
      </View>
      <PriceNotes rate={rate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.md,
    marginBottom: 2,
  },
  service: { flexGrow: 1, flexBasis: 130 },
  price: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.xs },
});
