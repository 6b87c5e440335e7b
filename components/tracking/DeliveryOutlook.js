import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/format';
import AppText from '../AppText';

// A label keeps its last estimate after an exception or a delivery, when it no longer applies.
const STATUSES_WITH_ESTIMATE = ['in_transit', 'out_for_delivery'];

/** One line above the timeline: a return or a hold, else the expected delivery date. */
export default function DeliveryOutlook({ label }) {
  const { t } = useTranslation('tracking');
  const { status, status_detail: statusDetail, expected_delivery_date: expectedDate } = label;

  if (status === 'ready') {
    return <AppText color="secondaryText">{t('outlook.awaitingScan')}</AppText>;
  }
  if (statusDetail === 'returned' || statusDetail === 'held_for_pickup') {
    return <AppText variant="heading">{t(`outlook.${statusDetail}`)}</AppText>;
  }
  if (!expectedDate || !STATUSES_WITH_ESTIMATE.includes(status)) return null;
  return (
    <AppText variant="heading">
      {t('outlook.expected', { date: formatCalendarDate(expectedDate) })}
    </AppText>
  );
}
