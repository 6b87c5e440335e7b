import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import MatchedText from './MatchedText';
import Touchable from './Touchable';

/** A suggestion, with the typed `query` emphasized and its `source` named beside an icon. */
export default function SuggestionRow({ icon, source, title, subtitle, query, ...props }) {
  return (
    <Touchable aria-label={`${title}, ${subtitle}, ${source}`} style={styles.row} {...props}>
      <View style={styles.text}>
        <MatchedText text={title} query={query} />
        <MatchedText small text={subtitle} query={query} />
      </View>
      <View style={styles.source}>
        <Icon name={icon} size={14} color="secondaryText" />
        <AppText variant="caption" color="secondaryText">
          {source}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
