import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const BENEFIT_ICONS = { sync: 'download-cloud', batch: 'layers', tracking: 'send' };

export default function ConnectStoreIntro() {
  const { t } = useTranslation('orders');
  return (
    <>
      <EmptyState icon="shopping-bag" title={t('connect.heading')} message={t('connect.message')} />
      <RowGroup>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`connect.benefits.${benefit}.title`)}
            subtitle={t(`connect.benefits.${benefit}.subtitle`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
