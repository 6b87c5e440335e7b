import { formatCents } from '@parcelwren/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteLabel, useRequestRefund, useUpdateLabel } from '../../hooks/labels';
import { useStartLabel } from '../../hooks/useStartLabel';
import { useIsOnline } from '../../stores/connection';
import { formatDate } from '../../utils/format';
import ConfirmSheet from '../ConfirmSheet';
import ErrorNotice from '../ErrorNotice';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function LabelActions({ label, onRefundRequested }) {
  const { t } = useTranslation('labels', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  const { shipAgain } = useStartLabel();
  const updateLabel = useUpdateLabel(label.id);
  const requestRefund = useRequestRefund(label.id);
  const deleteLabel = useDeleteLabel(label.id);
  const [openSheet, setOpenSheet] = useState(null);
  const archiveAction = label.archived ? 'unarchive' : 'archive';

  /** `onFinished` waits for the sheet to close, because iOS cannot navigate under a modal. */
  function buildSheetProps(name, mutation, onFinished) {
    const closeSheet = () => setOpenSheet(null);
    return {
      visible: openSheet === name,
      busy: mutation.isPending,
      error: mutation.error,
      onConfirm: () => mutation.mutate(undefined, { onSuccess: closeSheet }),
      onClose: mutation.isPending ? undefined : closeSheet,
      onHidden: mutation.isSuccess ? onFinished : mutation.reset,
    };
  }

  return (
    <>
      <ErrorNotice error={updateLabel.error} />
      <RowGroup>
        <ListRow
          icon="repeat"
          title={t('shipAgain')}
          subtitle={t('shipAgainHint')}
          disabled={isOffline}
          onPress={() => shipAgain(label)}
        />
        {label.refundable_until !== null && (
          <ListRow
            icon="rotate-ccw"
            title={t('refund')}
            subtitle={t('refundHint', { date: formatDate(label.refundable_until) })}
            disabled={isOffline}
            onPress={() => setOpenSheet('refund')}
          />
        )}
        {label.status === 'failed' ? (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('delete')}
            trailing={null}
            disabled={isOffline}
            onPress={() => setOpenSheet('delete')}
          />
        ) : (
          <ListRow
            icon="archive"
            title={t(archiveAction)}
            subtitle={t(`${archiveAction}Hint`)}
            trailing={null}
            disabled={isOffline || updateLabel.isPending}
            onPress={() => updateLabel.mutate({ archived: !label.archived })}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        title={t('refundTitle')}
        message={t('refundMessage', { amount: formatCents(label.cost_cents) })}
        confirmLabel={t('refundConfirm')}
        {...buildSheetProps('refund', requestRefund, onRefundRequested)}
      />
      <ConfirmSheet
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        {...buildSheetProps('delete', deleteLabel, () => navigation.goBack())}
      />
    </>
  );
}
