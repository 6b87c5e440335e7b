import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Divider from './Divider';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import ScrollArea from './ScrollArea';

// On a shorter screen, a footer above the keyboard would leave no room for the field.
const MIN_HEIGHT_FOR_STICKY_FOOTER = 700;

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
  const { height, fontScale } = useWindowDimensions();
  const isFooterSticky = Boolean(footer) && height / fontScale >= MIN_HEIGHT_FOR_STICKY_FOOTER;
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
        <ScrollArea
          footerHeight={isFooterSticky ? footerHeight : 0}
          refreshControl={refreshControl}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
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
