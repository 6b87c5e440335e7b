import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/services';
import { MANAGE_SUBSCRIPTION_URLS } from '../../services/billing';
import Button from '../Button';
import StoreActionResult from './StoreActionResult';
import SubscribeButton from './SubscribeButton';

const UNPAID_STATES = ['grace_period', 'billing_retry'];

function ManageButton({ subscription }) {
  const { t } = useTranslation('plans');
  const { links } = useServices();
  const isUnpaid = UNPAID_STATES.includes(subscription.state);
  return (
    <Button
      variant={isUnpaid ? 'primary' : 'tinted'}
      icon="external-link"
      label={isUnpaid ? t('updatePayment') : t('manage')}
      onPress={() => links.openUrl(MANAGE_SUBSCRIPTION_URLS[subscription.store])}
    />
  );
}

function MainAction({ overview, offer, actions }) {
  const { t } = useTranslation();
  if (!offer.canSubscribe) return <ManageButton subscription={overview.subscription} />;
  if (actions.hasUnsentReceipt)
    return <Button label={t('retry')} onPress={actions.restorePurchases} />;
  return <SubscribeButton offer={offer} actions={actions} />;
}

export default function PlanFooter({ overview, offer, actions }) {
  return (
    <>
      <StoreActionResult plan={overview.plan} actions={actions} />
      <MainAction overview={overview} offer={offer} actions={actions} />
    </>
  );
}
