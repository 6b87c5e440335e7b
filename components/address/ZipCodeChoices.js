import { formatLocality } from '@parcelwren/rules/addressText';
import { useTranslation } from 'react-i18next';
import { useCityZipCodes } from '../../hooks/addresses';
import Chip from '../Chip';
import ChipStrip from '../ChipStrip';

export default function ZipCodeChoices({ address, nearZipCode, onChoose }) {
  const { t } = useTranslation('address');
  const places = useCityZipCodes({ address, nearZipCode });
  if (places.length === 0) return null;
  return (
    <ChipStrip caption={t('suggestions.zipCodes')}>
      {places.map(({ city, region, postal_code }) => (
        <Chip
          key={postal_code}
          label={formatLocality({ city, region, postal_code, country: 'US' })}
          onPress={() => onChoose({ city, region, postal_code })}
        />
      ))}
    </ChipStrip>
  );
}
