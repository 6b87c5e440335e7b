import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/services';
import { MANAGE_SUBSCRIPTION_URLS } from '../../services/billing';
import Button from '../Button';
import StoreActionResult from './StoreActionResult';
import SubscribeButton from './SubscribeButton';

// In these states the store still holds a subscription, so buying again could bill twice.
const MANAGE_BUTTONS = {
  active: { stringKey: 'manage', variant: 'tinted' },
  cancelled: { stringKey: 'manage', variant: 'tinted' },
  paused: { stringKey: 'manage', variant: 'tinted' },
  pending: { stringKey: 'manage', variant: 'tinted' },
  grace_period: { stringKey: 'updatePayment', variant: 'primary' },
  billing_retry: { stringKey: 'updatePayment', variant: 'primary' },
};

export default function PlanFooter({ overview: { plan, subscription }, offer, actions }) {
  const { t } = useTranslation('plans');
  const { links } = useServices();
  const manageButton = MANAGE_BUTTONS[subscription?.state];
  return (
    <>
      <StoreActionResult plan={plan} outcome={actions.outcome} error={actions.error} />
      {manageButton ? (
        <Button
          variant={manageButton.variant}
          icon="external-link"
          label={t(manageButton.stringKey)}
          onPress={() => links.openUrl(MANAGE_SUBSCRIPTION_URLS[subscription.store])}
        />
      ) : (
        <SubscribeButton offer={offer} actions={actions} />
      )}
    </>
  );
}
