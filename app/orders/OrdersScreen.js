import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ConnectStoreButton from '../../components/orders/ConnectStoreButton';
import ConnectStoreIntro from '../../components/orders/ConnectStoreIntro';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useStores } from '../../hooks/storeConnections';
import ConnectedOrdersScreen from './ConnectedOrdersScreen';

export default function OrdersScreen() {
  const { t } = useTranslation('orders');
  const storesQuery = useStores();
  const { stores = [], ebay_configured: isConfigured = false } = storesQuery.data ?? {};

  if (isConfigured && stores.length > 0) return <ConnectedOrdersScreen stores={stores} />;
  return (
    <Screen isTab title={t('title')} footer={isConfigured && <ConnectStoreButton />}>
      <QueryView query={storesQuery}>
        {() =>
          isConfigured ? (
            <ConnectStoreIntro />
          ) : (
            <EmptyState
              icon="shopping-bag"
              tone="neutral"
              title={t('notSetUp.title')}
              message={t('notSetUp.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
