import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted circle holding an `icon`, or the `initials` of a person. */
export default function IconTile({ icon, initials, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
      ) : (
        <AppText variant={size > 44 ? 'heading' : 'strong'} color={tone} maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
