import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import BatchBar from '../../components/orders/BatchBar';
import BatchLimitNotice from '../../components/orders/BatchLimitNotice';
import OrderList from '../../components/orders/OrderList';
import OrderStatusFilter from '../../components/orders/OrderStatusFilter';
import StoreRow from '../../components/orders/StoreRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useIsSyncing, useOrders, useSyncOrders } from '../../hooks/orders';
import { useOrderSelection } from '../../hooks/useOrderSelection';
import { useIsOnline } from '../../stores/connection';

/** The Orders tab once a store is connected. */
export default function ConnectedOrdersScreen({ stores }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSyncing = useIsSyncing();
  const sync = useSyncOrders();
  const [status, setStatus] = useState('awaiting');
  const { orders: awaitingOrders = [], awaitingCount = 0 } = useOrders('awaiting').data ?? {};
  const selectableOrders = status === 'awaiting' ? awaitingOrders : [];
  const selection = useOrderSelection(selectableOrders);
  const hasBatchBar = selection.isActive || selectableOrders.length > 1;

  const actions = (
    <>
      <IconButton
        icon="plus"
        label={t('connect.another')}
        onPress={() => navigation.navigate('ConnectStore')}
      />
      <IconButton
        icon="refresh-cw"
        label={t('common:refresh')}
        disabled={!isOnline || isSyncing}
        onPress={() => sync.mutate()}
      />
    </>
  );
  const footer = hasBatchBar && <BatchBar selection={selection} awaitingCount={awaitingCount} />;

  return (
    <Screen isTab scrolls={false} title={t('title')} actions={actions} footer={footer}>
      <OrderList status={status} selection={selection} sync={sync}>
        <RowGroup>
          {stores.map((store) => (
            <StoreRow key={store.id} store={store} />
          ))}
        </RowGroup>
        <ErrorNotice error={sync.error} />
        <OrderStatusFilter status={status} awaitingCount={awaitingCount} onChange={setStatus} />
        <BatchLimitNotice
          orderCount={selectableOrders.length}
          maxBatchSize={selection.maxBatchSize}
        />
      </OrderList>
    </Screen>
  );
}
