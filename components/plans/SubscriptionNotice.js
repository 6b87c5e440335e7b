import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import Notice from '../Notice';

// The hero alone describes an active or cancelled subscription.
const NOTICE_PROPS = {
  test_purchase: { tone: 'info' },
  grace_period: { tone: 'warning' },
  billing_retry: { tone: 'warning' },
  pending: { tone: 'info', icon: 'clock' },
  paused: { tone: 'info', icon: 'pause-circle' },
  expired: { tone: 'info' },
  refunded: { tone: 'info' },
};

export default function SubscriptionNotice({ overview: { plan, subscription, discount } }) {
  const { t } = useTranslation('plans');
  const isTestPurchase = plan === 'plus' && !discount.is_active;
  const stringKey = isTestPurchase ? 'test_purchase' : subscription?.state;
  if (!NOTICE_PROPS[stringKey]) return null;

  const values = {
    date: subscription.expires_at && formatDate(subscription.expires_at),
    store: t(`stores.${subscription.store}`),
  };
  return (
    <Notice
      {...NOTICE_PROPS[stringKey]}
      title={t(`notices.${stringKey}.title`, values)}
      message={t(`notices.${stringKey}.message`, values)}
    />
  );
}
