import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';

/** A captioned row of chips that scrolls sideways. */
export default function ChipStrip({ caption, children }) {
  return (
    <View role="group" aria-label={caption}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {caption}
      </AppText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
