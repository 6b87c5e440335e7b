import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import DetailRow from './DetailRow';
import Divider from './Divider';

/** A rate, itemized. It belongs inside a card. */
export default function CostBreakdown({ rate }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('cost.postage')} value={formatCents(rate.base_cents)} />
      {[...rate.fees, ...rate.extras].map((charge, index) => (
        <DetailRow
          key={index}
          label={t(`cost.${charge.code}`)}
          value={formatCents(charge.amount_cents)}
        />
      ))}
      {rate.discount_cents > 0 && (
        <DetailRow
          icon="star"
          tone="accent"
          label={t('cost.discount')}
          value={formatCents(-rate.discount_cents)}
        />
      )}
      <Divider />
      <DetailRow emphasized label={t('cost.total')} value={formatCents(rate.amount_cents)} />
    </>
  );
}
