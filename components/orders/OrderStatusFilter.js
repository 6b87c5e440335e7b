import { ORDER_STATUSES } from '@parcelwren/rules/orders';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import Chip from '../Chip';
import WrapRow from '../WrapRow';

export default function OrderStatusFilter({ status, awaitingCount, onChange }) {
  const { t } = useTranslation('orders');
  return (
    <WrapRow role="radiogroup">
      {ORDER_STATUSES.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={joinDetails(t(`statuses.${option}`), option === 'awaiting' && awaitingCount)}
          selected={option === status}
          onPress={() => onChange(option)}
        />
      ))}
    </WrapRow>
  );
}
