import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, formatPackage } from '../../utils/format';
import AppText from '../AppText';
import DetailRow from '../DetailRow';
import SectionCard from '../SectionCard';

export default function PackageCard({ shipment }) {
  const { t } = useTranslation('labels', { keyPrefix: 'detail' });
  return (
    <SectionCard icon="package" title={t('package')}>
      <AppText variant="strong">{formatPackage(shipment)}</AppText>
      <DetailRow label={t('shipDate')} value={formatCalendarDate(shipment.ship_date)} />
      {shipment.insurance_cents > 0 && (
        <DetailRow label={t('insuredValue')} value={formatCents(shipment.insurance_cents)} />
      )}
      {shipment.signature !== 'none' && (
        <DetailRow label={t('signature')} value={t(`signatures.${shipment.signature}`)} />
      )}
      {Boolean(shipment.hazmat_category) && (
        <DetailRow label={t('hazmat')} value={t('hazmatDeclared')} />
      )}
    </SectionCard>
  );
}
