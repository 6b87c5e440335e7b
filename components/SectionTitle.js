import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import AppText from './AppText';

/** A heading above cards, with an optional `action` on the right. */
export default function SectionTitle({ title, action }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.md,
    paddingLeft: SPACING.xs,
  },
});
