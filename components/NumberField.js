import { StyleSheet } from 'react-native';
import { MEASUREMENT_KEYBOARD } from '../constants/keyboards';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import FormField from './FormField';

/** A FormField for a number, with its `unit` after the text. */
export default function NumberField({ unit, ...props }) {
  const unitLabel = (
    <AppText aria-hidden color="secondaryText" style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <FormField
      selectTextOnFocus
      keyboardType={MEASUREMENT_KEYBOARD}
      accessibilityHint={unit}
      trailing={unitLabel}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: SPACING.xs },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
});
