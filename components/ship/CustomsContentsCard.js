import { CONTENTS_TYPES, NON_DELIVERY_OPTIONS } from '@parcelwren/rules/customs';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import FormSelect from '../FormSelect';
import SectionCard from '../SectionCard';

export default function CustomsContentsCard({ form, isDomestic }) {
  const { t } = useTranslation('ship', { keyPrefix: 'customs' });
  return (
    <SectionCard icon="globe" title={t('contents')}>
      {isDomestic && <AppText color="secondaryText">{t('domesticReason')}</AppText>}
      <FormSelect
        form={form}
        name="contents_type"
        label={t('contentsType')}
        options={CONTENTS_TYPES.map((value) => ({ value, title: t(`contentsTypes.${value}`) }))}
      />
      <FormSelect
        form={form}
        name="non_delivery"
        label={t('nonDelivery')}
        options={NON_DELIVERY_OPTIONS.map((value) => ({
          value,
          title: t(`nonDeliveryOptions.${value}`),
        }))}
      />
    </SectionCard>
  );
}
