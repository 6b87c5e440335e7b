import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connection';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

function RepricingNotice({ repricing: { reason, previousAmountCents }, amountCents }) {
  const { t } = useTranslation('payment', { keyPrefix: 'repriced' });
  const message = t(previousAmountCents === amountCents ? 'same' : 'different', {
    amount: formatCents(amountCents),
    previousAmount: formatCents(previousAmountCents),
  });
  return <Notice tone="warning" icon="clock" title={t(reason)} message={message} />;
}

/** @param {{checkout: ReturnType<import('../../hooks/useCheckout').useCheckout>}} props */
export default function PayFooter({ checkout }) {
  const { t } = useTranslation('payment');
  const isOnline = useIsOnline();
  const { amountCents, repricing } = checkout;
  const isWallet = checkout.methodId === 'wallet';
  return (
    <>
      {repricing && <RepricingNotice repricing={repricing} amountCents={amountCents} />}
      <ErrorNotice error={checkout.error} />
      <Button
        variant={isWallet ? 'wallet' : 'primary'}
        icon={isWallet ? undefined : 'lock'}
        label={t(isWallet ? 'payWithWallet' : 'pay', { amount: formatCents(amountCents) })}
        busy={checkout.isSubmitting}
        disabled={!isOnline || checkout.paymentMethods.isLoading}
        onPress={checkout.submit}
      />
    </>
  );
}
