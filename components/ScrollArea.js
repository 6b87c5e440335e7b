import { useCallback, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CARD_COLUMN, SPACING } from '../constants/layout';
import { ScrollAreaContext } from '../contexts/scrollArea';

// Leaves room for a field's frame and its error under the caret.
const FOCUSED_FIELD_MARGIN = 56;

/** A scrolling column that keeps the focused field above the keyboard and a `footerHeight` bar. */
export default function ScrollArea({ footerHeight = 0, refreshControl, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  // Not animated, because the next keystroke would cancel the animation.
  const scrollToView = useCallback((view) => {
    view?.measureLayout(contentRef.current, (left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - SPACING.sm, animated: false });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={CARD_COLUMN}>
        <ScrollAreaContext value={scrollToView}>{children}</ScrollAreaContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls to the focused field itself, and ignores `bottomOffset`.
  scrollView: Platform.select({ web: { scrollPaddingBottom: FOCUSED_FIELD_MARGIN }, default: {} }),
  container: { flexGrow: 1 },
});
