import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../components/ErrorNotice';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import ConnectStoreButton from '../../components/orders/ConnectStoreButton';
import ConnectStoreIntro from '../../components/orders/ConnectStoreIntro';
import Screen from '../../components/Screen';
import { useSyncOrders } from '../../hooks/orders';
import { useStoreClaim } from '../../hooks/storeConnections';

/** The return link from eBay opens this screen with a `code` or an `error`. */
export default function ConnectStoreScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { code, error } = route.params ?? {};
  const claim = useStoreClaim(code);
  const { mutate: syncOrders } = useSyncOrders();

  useEffect(() => {
    if (!claim.isSuccess) return;
    syncOrders();
    navigation.popTo('Home', { screen: 'OrdersTab' });
  }, [claim.isSuccess, syncOrders, navigation]);

  if (code && !claim.isError) {
    return (
      <Screen title={t('connect.title')}>
        <LoadingState title={t('connect.connecting')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('connect.title')} footer={<ConnectStoreButton />}>
      {Boolean(error) && (
        <Notice title={t('connect.declinedTitle')} message={t('connect.declinedMessage')} />
      )}
      <ErrorNotice error={claim.error} />
      <ConnectStoreIntro />
    </Screen>
  );
}
