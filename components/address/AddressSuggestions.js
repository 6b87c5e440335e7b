import { getAddressKey } from '@parcelwren/rules/address';
import { formatAddressLines } from '@parcelwren/rules/addressText';
import { useTranslation } from 'react-i18next';
import { useAddressSuggestions } from '../../hooks/addresses';
import SuggestionPanel from '../SuggestionPanel';
import SuggestionRow from '../SuggestionRow';

const SOURCE_ICONS = { saved: 'bookmark', past: 'clock', index: 'map-pin' };

export default function AddressSuggestions({ field, address, nearZipCode, anchorRef, onChoose }) {
  const { t } = useTranslation('address');
  const suggestions = useAddressSuggestions({ field, address, nearZipCode });
  return (
    <SuggestionPanel anchorRef={anchorRef}>
      {suggestions.map((suggestion) => {
        const [firstLine, ...otherLines] = formatAddressLines(suggestion.address);
        return (
          <SuggestionRow
            key={getAddressKey(suggestion.address)}
            testID="address-suggestion"
            icon={SOURCE_ICONS[suggestion.source]}
            source={t(`suggestions.${suggestion.source}`)}
            title={firstLine}
            subtitle={otherLines.join(', ')}
            query={address[field]}
            onPress={() => onChoose(suggestion)}
          />
        );
      })}
    </SuggestionPanel>
  );
}
