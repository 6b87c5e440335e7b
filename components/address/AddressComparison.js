import { formatLocality, formatStreet } from '@parcelwren/rules/addressText';
import { foldText } from '@parcelwren/rules/text';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';

/** Words, alternating with the separators between them. */
function splitLocation(address) {
  return `${formatStreet(address)}\n${formatLocality(address)}`.split(/([\s,.-]+)/);
}

/** An address's location in a panel, underlining each word that `original` does not have. */
export default function AddressComparison({ caption, address, original = address }) {
  const { colors } = useTheme();
  const originalWords = splitLocation(original).map(foldText);
  const backgroundColor = original === address ? colors.panel : colors.accentTint;
  return (
    <View role="group" aria-label={caption} style={[styles.panel, { backgroundColor }]}>
      <AppText variant="label" color="secondaryText">
        {caption}
      </AppText>
      <AppText>
        {splitLocation(address).map((part, index) =>
          index % 2 === 1 || originalWords.includes(foldText(part)) ? (
            part
          ) : (
            <AppText
              key={index}
              testID="changed-word"
              variant="strong"
              color="accent"
              style={styles.changed}
            >
              {part}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.button },
  changed: { textDecorationLine: 'underline' },
});
