import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateBatchChoices } from '../../stores/batch';
import { formatBuyer } from '../../utils/orderText';
import { buildPackageValues, packageFormSchema } from '../../utils/packageForm';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import PackageFields from '../ship/PackageFields';

/** Sets one package for all of `rows`. */
export default function BatchPackageSheet({ rows, onClose, ...sheetProps }) {
  const { t } = useTranslation('orders');
  const [firstRow] = rows;
  const count = rows.length;
  const { form, submit } = useSchemaForm({
    schema: packageFormSchema,
    // One order's packed weight says nothing about the others'.
    defaultValues: buildPackageValues((count === 1 && firstRow.package) || {}),
    onSubmit(parcel) {
      updateBatchChoices(
        rows.map((row) => row.order.id),
        { package: parcel },
      );
      onClose();
    },
  });

  return (
    <Sheet
      title={t('batch.packageFor', { count, buyer: formatBuyer(firstRow.order) })}
      footer={<Button label={t('batch.usePackage')} onPress={submit} />}
      onClose={onClose}
      {...sheetProps}
    >
      <PackageFields form={form} />
      <AppText variant="caption" color="secondaryText">
        {t('batch.hazmatHint')}
      </AppText>
    </Sheet>
  );
}
