import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';

/** Badges, chips or small buttons side by side, wrapping onto more lines. */
export default function WrapRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
