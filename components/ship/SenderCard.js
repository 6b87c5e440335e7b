import { senderSchema } from '@parcelwren/rules/address';
import { formatAddressLines } from '@parcelwren/rules/addressText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressFields from '../address/AddressFields';
import AppText from '../AppText';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionCard from '../SectionCard';

/** The From address, collapsed to one row while it is complete and untouched. */
export default function SenderCard({ form, sender }) {
  const { t } = useTranslation('address');
  const [isExpanded, setIsExpanded] = useState(() => !senderSchema.safeParse(sender).success);

  if (isExpanded) {
    return (
      <SectionCard icon="home" title={t('from')}>
        <AddressFields isSender form={form} prefix="from." />
      </SectionCard>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="home"
        title={t('from')}
        subtitle={formatAddressLines(sender).join(', ')}
        accessibilityHint={t('editSender')}
        trailing={
          <AppText variant="strong" color="accent">
            {t('common:edit')}
          </AppText>
        }
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}
