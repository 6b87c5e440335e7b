import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { STATUS_STYLES } from '../../constants/statusStyles';
import { useTheme } from '../../contexts/theme';
import { formatDateTime, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import IconTile from '../IconTile';

const NODE_SIZE = 36;
// For pre-shipment and unknown events, which have no status.
const INFORMATION_STYLE = { icon: 'info', tone: 'neutral' };

/** One event of the timeline. `isCurrent` marks the event that set the label's status. */
export default function TimelineEvent({ event, isCurrent, isFirst, isLast }) {
  const { colors } = useTheme();
  const { icon, tone } = STATUS_STYLES[event.status] ?? INFORMATION_STYLE;
  const panelFill = { backgroundColor: isCurrent ? colors[`${tone}Tint`] : colors.panel };
  const visibleRail = { backgroundColor: colors.divider };
  return (
    <View role="listitem" accessible style={styles.row}>
      <View style={styles.railColumn}>
        <View style={[styles.railAbove, !isFirst && visibleRail]} />
        <IconTile icon={icon} tone={isCurrent ? tone : 'neutral'} size={NODE_SIZE} />
        <View style={[styles.railBelow, !isLast && visibleRail]} />
      </View>
      <View style={[styles.panel, panelFill, !isLast && styles.spaced]}>
        <AppText variant={isCurrent ? 'strong' : 'body'}>{event.description}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(formatDateTime(event.occurred_at), event.city)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  railColumn: { alignItems: 'center' },
  railAbove: { width: 2, height: SPACING.md },
  railBelow: { width: 2, flex: 1 },
  panel: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  spaced: { marginBottom: SPACING.sm },
});
