import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';

/** Drawn here because the web Switch holds an input, which cannot nest in the row's own role. */
export default function SwitchIndicator({ value }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.accent : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]}>
        {value && <Icon name="check" size={16} color="accent" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
