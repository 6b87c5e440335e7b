import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Notice from '../Notice';

export default function BatchSummary({ rows, totalCents, onEditPackage }) {
  const { t } = useTranslation('orders');
  const problemCount = rows.filter((row) => row.problem).length;
  const rowsNeedingPackage = rows.filter((row) => row.problem?.code === 'package');
  const isPackageNextStep = problemCount === rows.length && rowsNeedingPackage.length > 0;
  const packageAction = rowsNeedingPackage.length > 0 && {
    label: t('batch.setMissingPackages', { count: rowsNeedingPackage.length }),
    onPress: () => onEditPackage(rowsNeedingPackage),
  };

  return (
    <Card>
      <DetailRow
        emphasized
        label={t('batch.ready', { readyCount: rows.length - problemCount, count: rows.length })}
        value={formatCents(totalCents)}
      />
      {problemCount > 0 && !isPackageNextStep && (
        <Notice
          tone="warning"
          message={t('batch.problems', { count: problemCount })}
          action={packageAction}
        />
      )}
      {rows.length > 1 && (
        <Button
          compact
          variant={isPackageNextStep ? 'primary' : 'tinted'}
          icon="package"
          label={t('batch.setPackageForAll')}
          onPress={() => onEditPackage(rows)}
        />
      )}
    </Card>
  );
}
