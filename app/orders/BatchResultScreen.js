import { formatAddressee, formatDestination } from '@parcelwren/rules/addressText';
import { hasDocument } from '@parcelwren/rules/labelStatus';
import { formatCents } from '@parcelwren/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ExplanationRow from '../../components/ExplanationRow';
import ListRow from '../../components/ListRow';
import FailedBatchRows from '../../components/orders/FailedBatchRows';
import PrintControls from '../../components/labels/PrintControls';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { usePurchase } from '../../hooks/purchases';
import { formatService, joinDetails } from '../../utils/format';

function BoughtLabels({ labels }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {labels.map(({ id, shipment, service, cost_cents }, index) => (
        <ListRow
          key={id}
          initials={String(index + 1)}
          title={formatAddressee(shipment.to)}
          subtitle={joinDetails(formatDestination(shipment.to), formatService(service))}
          trailing={<AppText variant="strong">{formatCents(cost_cents)}</AppText>}
          onPress={() => navigation.navigate('LabelDetail', { id })}
        />
      ))}
    </RowGroup>
  );
}

function BatchResult({ purchase }) {
  const { t } = useTranslation('orders');
  const boughtLabels = purchase.labels.filter((label) => label.tracking_number);
  return (
    <>
      <Card>
        <ExplanationRow
          icon="check"
          tone="success"
          title={t('result.heading', { count: boughtLabels.length })}
          text={t('result.message', { amount: formatCents(purchase.charged_cents) })}
        />
      </Card>
      <FailedBatchRows purchase={purchase} />
      <BoughtLabels labels={boughtLabels} />
    </>
  );
}

export default function BatchResultScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const purchaseQuery = usePurchase(route.params.id);
  const labels = purchaseQuery.data?.purchase.labels ?? [];
  const labelIds = labels.filter(hasDocument).map((label) => label.id);

  return (
    <Screen
      hideBack
      title={t('result.title')}
      actions={
        <Button
          compact
          variant="text"
          label={t('common:done')}
          onPress={() => navigation.popTo('Home', { screen: 'OrdersTab' })}
        />
      }
      footer={
        labelIds.length > 0 && (
          <PrintControls
            labelIds={labelIds}
            printLabel={t('result.print', { count: labelIds.length })}
          />
        )
      }
    >
      <QueryView query={purchaseQuery}>
        {({ purchase }) => <BatchResult purchase={purchase} />}
      </QueryView>
    </Screen>
  );
}
