import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Touchable from './Touchable';

/** Tappable as a whole when it has `onPress`. */
export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
