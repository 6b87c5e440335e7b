import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/layout';

/**
 * Columns that stack when a narrow screen or large text leaves less than `minWidth`, which is in
 * points or 'auto' for the width of their content.
 */
export default function Columns({ minWidth = 120, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minWidth === 'auto' ? minWidth : minWidth * fontScale;
  return (
    <View style={styles.row} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
