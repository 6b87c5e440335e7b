import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import BatchCosts from '../../components/orders/BatchCosts';
import BatchQuoteFooter from '../../components/orders/BatchQuoteFooter';
import PayFooter from '../../components/payment/PayFooter';
import PaymentSection from '../../components/payment/PaymentSection';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useBatchQuote } from '../../hooks/useBatchQuote';
import { useCheckout } from '../../hooks/useCheckout';

const CHANGED_ORDER_CODES = ['order_not_shippable', 'already_purchased'];

export default function BatchCheckoutScreen() {
  const { t } = useTranslation('orders');
  const quote = useBatchQuote();
  const { refetch: refetchQuote } = quote;
  const { rateIds = [], totalCents = 0 } = quote.data ?? {};
  const checkout = useCheckout({
    rateIds,
    amountCents: totalCents,
    isBatch: true,
    onRatesChanged: () => refetchQuote(),
  });
  const canPay = rateIds.length > 0;

  // The new quote leaves out an order that was cancelled or shipped after the review.
  useEffect(() => {
    if (CHANGED_ORDER_CODES.includes(checkout.error?.code)) refetchQuote();
  }, [checkout.error, refetchQuote]);

  const footer = canPay && (
    <BatchQuoteFooter quote={quote}>
      <PayFooter checkout={checkout} />
    </BatchQuoteFooter>
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      <QueryView query={quote} loadingTitle={t('batch.loading')}>
        {(batch) => (
          <>
            <BatchCosts batch={batch} />
            {canPay && <PaymentSection checkout={checkout} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
