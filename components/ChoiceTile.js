import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A radio button as a tile. A thicker border marks the selected one as well as its color. */
export default function ChoiceTile({ icon, label, selected, onPress }) {
  const { colors } = useTheme();
  const color = selected ? 'accent' : 'text';
  const stateStyle = selected
    ? [styles.selected, { borderColor: colors.accent, backgroundColor: colors.accentTint }]
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.tile, stateStyle]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="strong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 1,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  selected: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 10 },
});
