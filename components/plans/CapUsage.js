import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import AppText from '../AppText';
import AmountBar from './AmountBar';

export default function CapUsage({ discount }) {
  const { t } = useTranslation('plans');
  const { used_cap_cents: usedCents, monthly_cap_cents: capCents } = discount;
  return (
    <>
      <AmountBar
        label={t('cap.label')}
        value={t('cap.usage', { used: formatCents(usedCents), cap: formatCents(capCents) })}
        amountCents={usedCents}
        maxCents={capCents}
      />
      <AppText variant="caption" color="secondaryText">
        {t(usedCents >= capCents ? 'cap.reached' : 'cap.resets', {
          date: formatDateTime(discount.cap_resets_at),
        })}
      </AppText>
    </>
  );
}
