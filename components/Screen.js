import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Divider from './Divider';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import ScrollArea from './ScrollArea';

/**
 * The frame of every screen: header, offline banner, content, and a `footer` that stays above the
 * keyboard. Set `scrolls` to false when the children are a list. Other props go to ScreenHeader.
 */
export default function Screen({
  subheader,
  footer,
  scrolls = true,
  refreshControl,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // On a tab, the tab bar already covers the bottom inset.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <View style={[styles.fill, frame]}>
      <ScreenHeader {...headerProps} />
      {subheader}
      {!headerProps.isTab && <Divider />}
      <OfflineBanner />
      {scrolls ? (
        <ScrollArea footerHeight={footer ? footerHeight : 0} refreshControl={refreshControl}>
          {children}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: colors.card, paddingBottom: bottomInset }}
        >
          <Divider />
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
