import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch. A tick in the thumb shows "on" without relying on color. */
export default function SwitchRow({ value, onValueChange, ...props }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.card }, thumbPosition]}>
        {value && <Icon name="check" size={16} color="accent" />}
      </Animated.View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
