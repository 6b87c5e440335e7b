import { formatCents } from '@parcelwren/rules/money';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CARD_COLUMN } from '../../constants/layout';
import { updateBatchChoices } from '../../stores/batch';
import { formatService, joinDetails } from '../../utils/format';
import { formatBuyer } from '../../utils/orderText';
import OptionSheet from '../OptionSheet';
import BatchPackageSheet from './BatchPackageSheet';
import BatchRow from './BatchRow';
import BatchSummary from './BatchSummary';

function ServiceSheet({ rows: [{ order, rates, rate }], ...sheetProps }) {
  const { t } = useTranslation('orders');
  const options = rates.map(({ service, amount_cents, est_days }) => ({
    value: service,
    title: formatService(service),
    subtitle: joinDetails(
      formatCents(amount_cents),
      est_days && t('batch.estimatedDays', { count: est_days }),
      service === order.requested_service && t('order.requestedService'),
    ),
  }));
  return (
    <OptionSheet
      title={t('batch.serviceFor', { buyer: formatBuyer(order) })}
      options={options}
      value={rate.service}
      onChange={(service) => updateBatchChoices([order.id], { service })}
      {...sheetProps}
    />
  );
}

/** Rows with a problem come first. A missing package does not count, so setting it moves no row. */
function sortRows(rows) {
  return partition(rows, ({ problem }) => problem && problem.code !== 'package').flat();
}

/** The batch's summary and rows, with the sheets that edit them. */
export default function BatchRows({ rows, totalCents, onRetry }) {
  // `{field, rows, visible}`. It stays set once `visible` is false, so that the sheet can animate out.
  const [editor, setEditor] = useState(null);
  const openEditor = (field, editedRows) => setEditor({ field, rows: editedRows, visible: true });
  const sheetProps = {
    rows: editor?.rows,
    visible: editor?.visible,
    onClose: () => setEditor({ ...editor, visible: false }),
    onHidden: () => setEditor(null),
  };

  return (
    <>
      <FlatList
        data={sortRows(rows)}
        keyExtractor={(row) => row.order.id}
        renderItem={({ item: row }) => (
          <BatchRow row={row} onEdit={(field) => openEditor(field, [row])} onRetry={onRetry} />
        )}
        contentContainerStyle={CARD_COLUMN}
        ListHeaderComponent={
          <BatchSummary
            rows={rows}
            totalCents={totalCents}
            onEditPackage={(editedRows) => openEditor('package', editedRows)}
          />
        }
      />
      {editor?.field === 'package' && <BatchPackageSheet {...sheetProps} />}
      {editor?.field === 'service' && <ServiceSheet {...sheetProps} />}
    </>
  );
}
