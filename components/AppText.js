import { Text } from 'react-native';
import { TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/theme';

/** `variant` is a key of TEXT_STYLES and `color` a key of the theme's colors. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
