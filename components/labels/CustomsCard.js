import { getCountryName } from '@parcelwren/rules/countries';
import { computeCustomsTotals } from '@parcelwren/rules/customs';
import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeight } from '../../utils/format';
import AppText from '../AppText';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import SectionCard from '../SectionCard';

export default function CustomsCard({ customs }) {
  const { t } = useTranslation('labels', { keyPrefix: 'customs' });
  const { t: translateForm } = useTranslation('ship', { keyPrefix: 'customs' });
  return (
    <SectionCard icon="globe" title={t('title')}>
      {customs.items.map((item, index) => (
        <View key={index}>
          <AppText variant="strong">
            {t('item', { quantity: item.quantity, description: item.description })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('itemDetails', {
              value: formatCents(item.value_cents),
              weight: formatWeight(item.weight_oz),
              hsCode: item.hs_code,
              country: getCountryName(item.origin_country),
            })}
          </AppText>
        </View>
      ))}
      <Divider />
      <DetailRow
        label={t('total')}
        value={formatCents(computeCustomsTotals(customs.items).valueCents)}
      />
      <DetailRow
        label={t('contents')}
        value={translateForm(`contentsTypes.${customs.contents_type}`)}
      />
      <DetailRow
        label={t('nonDelivery')}
        value={translateForm(`nonDeliveryOptions.${customs.non_delivery}`)}
      />
      {Boolean(customs.itn) && <DetailRow label={t('itn')} value={customs.itn} />}
    </SectionCard>
  );
}
