import { PLANS } from '@parcelwren/rules/plans';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useUser } from '../../hooks/account';
import { useDeletePackage, useSavedPackages } from '../../hooks/packages';
import { formatPackage } from '../../utils/format';

function SavedPackages({ packages }) {
  const { t } = useTranslation('account', { keyPrefix: 'packages' });
  const { plan } = useUser();
  const deletePackage = useDeletePackage();
  if (packages.length === 0)
    return <EmptyState icon="package" title={t('emptyTitle')} message={t('emptyMessage')} />;

  return (
    <>
      <RowGroup>
        {packages.map(({ id, name, ...parcel }) => (
          <ListRow
            key={id}
            icon="package"
            title={name}
            subtitle={formatPackage(parcel)}
            trailing={
              <DeleteButton
                label={t('delete', { name })}
                title={t('deleteTitle', { name })}
                message={t('deleteMessage')}
                onDelete={() => deletePackage.mutateAsync(id)}
              />
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('usage', { count: packages.length, limit: PLANS[plan].maxSavedPackages })}
      </AppText>
    </>
  );
}

export default function SavedPackagesScreen() {
  const { t } = useTranslation('account');
  const savedPackages = useSavedPackages();
  return (
    <Screen title={t('packages.title')}>
      <QueryView query={savedPackages}>
        {({ packages }) => <SavedPackages packages={packages} />}
      </QueryView>
    </Screen>
  );
}
