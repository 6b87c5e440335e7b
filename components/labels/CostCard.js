import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import CostBreakdown from '../CostBreakdown';
import DetailRow from '../DetailRow';
import SectionCard from '../SectionCard';

export default function CostCard({ label }) {
  const { t } = useTranslation('labels', { keyPrefix: 'detail' });
  const chargedRate = {
    ...label.rate,
    amount_cents: label.cost_cents,
    discount_cents: label.discount_cents,
  };
  return (
    <SectionCard icon="credit-card" title={t('cost')}>
      <DetailRow label={t('boughtOn')} value={formatDate(label.created_at)} />
      <CostBreakdown rate={chargedRate} />
    </SectionCard>
  );
}
