import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import DetailRow from '../DetailRow';

/** A labelled `value` over a bar that is filled to `amountCents` of `maxCents`. */
export default function AmountBar({ label, value, amountCents, maxCents, color = 'accent' }) {
  const { colors } = useTheme();
  const percent = maxCents > 0 ? clamp((amountCents * 100) / maxCents, 0, 100) : 0;
  return (
    <View style={styles.container}>
      <DetailRow label={label} value={value} />
      <View style={[styles.track, { backgroundColor: colors.neutralTint }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  track: { height: 8, borderRadius: RADIUS.pill },
});
