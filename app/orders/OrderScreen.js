import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import OrderDetails from '../../components/orders/OrderDetails';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useOrder, useStartOrderLabel } from '../../hooks/orders';
import { useIsOnline } from '../../stores/connection';

export default function OrderScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const startOrderLabel = useStartOrderLabel();
  const orderQuery = useOrder(route.params.id);
  const order = orderQuery.data?.order;

  function renderFooter() {
    if (order?.status === 'awaiting') {
      return (
        <Button
          icon="package"
          label={t('order.createLabel')}
          disabled={!isOnline}
          onPress={() => startOrderLabel(order)}
        />
      );
    }
    if (!order?.label_id) return null;
    return (
      <Button
        icon="file-text"
        label={t('order.viewLabel')}
        onPress={() => navigation.navigate('LabelDetail', { id: order.label_id })}
      />
    );
  }

  return (
    <Screen title={t('order.title')} footer={renderFooter()}>
      <QueryView query={orderQuery}>{() => <OrderDetails order={order} />}</QueryView>
    </Screen>
  );
}
