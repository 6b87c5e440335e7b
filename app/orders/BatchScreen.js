import { formatCents } from '@parcelwren/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import BatchQuoteFooter from '../../components/orders/BatchQuoteFooter';
import BatchRows from '../../components/orders/BatchRows';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useUser } from '../../hooks/account';
import { useBatchQuote } from '../../hooks/useBatchQuote';
import { useBatchStore } from '../../stores/batch';

function BatchReview() {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const quote = useBatchQuote();
  const footer = quote.data && (
    <BatchQuoteFooter quote={quote}>
      <Button
        label={t('batch.checkOut', {
          count: quote.data.rateIds.length,
          amount: formatCents(quote.data.totalCents),
        })}
        disabled={quote.data.rateIds.length === 0}
        onPress={() => navigation.navigate('BatchCheckout')}
      />
    </BatchQuoteFooter>
  );

  return (
    <Screen scrolls={false} title={t('batch.title')} footer={footer}>
      <QueryView query={quote} loadingTitle={t('batch.loading')}>
        {({ rows, totalCents }) => (
          <BatchRows rows={rows} totalCents={totalCents} onRetry={() => quote.refetch()} />
        )}
      </QueryView>
    </Screen>
  );
}

export default function BatchScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const hasReturnAddress = useUser().default_from_address_id !== null;
  const hasOrders = useBatchStore((state) => state.orderIds.length > 0);

  if (hasOrders && hasReturnAddress) return <BatchReview />;
  return (
    <Screen title={t('batch.title')}>
      {hasOrders ? (
        <EmptyState
          icon="home"
          title={t('batch.noSender.title')}
          message={t('batch.noSender.message')}
        >
          <Button
            label={t('batch.noSender.action')}
            onPress={() => navigation.navigate('ReturnAddress')}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="layers" title={t('batch.empty.title')} message={t('batch.empty.message')}>
          <Button
            label={t('batch.empty.action')}
            onPress={() => navigation.popTo('Home', { screen: 'OrdersTab' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
