import { formatAddressLines } from '@parcelwren/rules/addressText';
import { View } from 'react-native';
import AppText from '../AppText';

export default function AddressLines({ address }) {
  const [addressee, ...otherLines] = formatAddressLines(address);
  return (
    <View>
      <AppText variant="strong">{addressee}</AppText>
      <AppText color="secondaryText">{otherLines.join('\n')}</AppText>
    </View>
  );
}
