import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';

/** Ignores touches on its cards while `isLocked`, so a running submission cannot miss an edit. */
export default function InputLock({ isLocked, children }) {
  return <View style={[styles.cards, isLocked && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.lg },
  locked: { pointerEvents: 'none' },
});
