import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';

/** A label on the left and its value on the right. */
export default function DetailRow({ label, value, icon, tone, emphasized = false }) {
  const labelColor = tone ?? (emphasized ? 'text' : 'secondaryText');
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {icon && <Icon name={icon} size={16} color={labelColor} />}
        <AppText variant={emphasized ? 'title' : 'body'} color={labelColor}>
          {label}
        </AppText>
      </View>
      <AppText
        variant={emphasized ? 'section' : 'strong'}
        color={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  value: { flexGrow: 1 },
});
