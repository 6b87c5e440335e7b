import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../contexts/theme';

/** The platform's switch, for display only: its row takes the tap and the accessibility role. */
export default function SwitchIndicator({ value }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        thumbColor={colors.paper}
        trackColor={{ false: colors.outline, true: colors.gradientStart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
