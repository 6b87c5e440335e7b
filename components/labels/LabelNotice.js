import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import Notice from '../Notice';

const STATUS_TONES = { purchasing: 'info', failed: 'danger' };
const REFUND_TONES = {
  requested: 'info',
  disputed: 'info',
  approved: 'info',
  paid: 'success',
  denied: 'warning',
};

/** Explains an unfinished or failed purchase, or the state of a refund. */
export default function LabelNotice({ label }) {
  const { t } = useTranslation('labels', { keyPrefix: 'notices' });
  const { status, refund } = label;

  if (refund) {
    const values = {
      amount: formatCents(refund.amount_cents),
      date: refund.expected_at && formatDate(refund.expected_at),
    };
    return (
      <Notice
        tone={REFUND_TONES[refund.status]}
        title={t(`refund.${refund.status}.title`, values)}
        message={t(`refund.${refund.status}.message`, values)}
      />
    );
  }
  if (status in STATUS_TONES) {
    return (
      <Notice
        tone={STATUS_TONES[status]}
        title={t(`${status}.title`)}
        message={t(`${status}.message`, { context: label.status_detail })}
      />
    );
  }
  return null;
}
