import { formatAddressee } from '@parcelwren/rules/addressText';
import { useNavigation } from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../locales';
import { startBatch } from '../../stores/batch';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

/** Renders nothing when every label of the purchase was bought. */
export default function FailedBatchRows({ purchase }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const failedLabels = purchase.labels.filter((label) => label.status === 'failed');
  const itemsByLabelId = keyBy(purchase.items, 'label_id');
  const count = failedLabels.length;
  if (count === 0) return null;

  function retryFailedRows() {
    startBatch(failedLabels.map((label) => label.shipment.order_id));
    navigation.navigate('Batch');
  }

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="title">
        {t('result.failed', { count })}
      </AppText>
      {failedLabels.map((label) => (
        <ListRow
          key={label.id}
          icon="alert-triangle"
          tone="warning"
          title={formatAddressee(label.shipment.to)}
          subtitle={translateMessage(itemsByLabelId[label.id].failure.message)}
        />
      ))}
      <Button
        compact
        variant="tinted"
        icon="refresh-cw"
        label={t('result.retry', { count })}
        onPress={retryFailedRows}
      />
    </Card>
  );
}
