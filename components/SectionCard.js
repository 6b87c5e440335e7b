import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** A card headed by an icon tile and a title, with an optional `action` on the right. */
export default function SectionCard({ icon, title, action, children, ...props }) {
  return (
    <Card role="group" aria-label={title} {...props}>
      <View style={styles.header}>
        <IconTile icon={icon} size={36} />
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.xs, marginRight: -SPACING.sm },
});
