import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import IconTile from './IconTile';

/** A titled paragraph beside an icon tile. */
export default function ExplanationRow({ icon, tone, title, text }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText color="secondaryText">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 2 },
  text: { flex: 1 },
});
