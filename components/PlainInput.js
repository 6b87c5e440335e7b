import { StyleSheet, TextInput } from 'react-native';
import { SPACING } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/theme';

/** A themed TextInput without a frame. */
export default function PlainInput({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing frame shows focus.
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
