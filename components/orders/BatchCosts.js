import { formatCents } from '@parcelwren/rules/money';
import { summarizeBatchCosts } from '@parcelwren/rules/orders';
import { useTranslation } from 'react-i18next';
import { formatService } from '../../utils/format';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import Notice from '../Notice';
import SectionCard from '../SectionCard';

export default function BatchCosts({ batch: { rows, rates, totalCents } }) {
  const { t } = useTranslation('orders');
  const { services, discountCents } = summarizeBatchCosts(rates);
  const problemCount = rows.length - rates.length;
  return (
    <SectionCard icon="layers" title={t('checkout.labelCount', { count: rates.length })}>
      {services.map(({ service, labelCount, listAmountCents }) => (
        <DetailRow
          key={service}
          label={t('order.item', { quantity: labelCount, title: formatService(service) })}
          value={formatCents(listAmountCents)}
        />
      ))}
      {discountCents > 0 && (
        <DetailRow
          icon="star"
          tone="accent"
          label={t('common:cost.discount')}
          value={formatCents(-discountCents)}
        />
      )}
      <Divider />
      <DetailRow emphasized label={t('common:cost.total')} value={formatCents(totalCents)} />
      {problemCount > 0 && (
        <Notice tone="warning" message={t('batch.problems', { count: problemCount })} />
      )}
    </SectionCard>
  );
}
