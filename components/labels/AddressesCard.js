import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddressLines from '../address/AddressLines';
import AppText from '../AppText';
import Columns from '../Columns';
import SectionCard from '../SectionCard';

export default function AddressesCard({ shipment }) {
  const { t } = useTranslation('labels', { keyPrefix: 'detail' });
  return (
    <SectionCard icon="map-pin" title={t('addresses')}>
      <Columns minWidth={200}>
        {['to', 'from'].map((party) => (
          <View key={party}>
            <AppText variant="caption" color="secondaryText">
              {t(party)}
            </AppText>
            <AddressLines address={shipment[party]} />
          </View>
        ))}
      </Columns>
    </SectionCard>
  );
}
