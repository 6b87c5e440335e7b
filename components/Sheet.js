import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A bottom sheet. It scrolls its children, unless it is `fullHeight` and they bring their own list.
 * iOS cannot present anything while a sheet is closing, so open the next thing from `onHidden`.
 */
export default function Sheet({
  visible,
  title,
  footer,
  fullHeight = false,
  onClose,
  onHidden,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // Most sheets are never opened, so the modal mounts on first use.
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <Modal
      aria-label={title}
      isVisible={visible}
      statusBarTranslucent
      navigationBarTranslucent
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      animationInTiming={isMotionReduced ? 1 : 250}
      animationOutTiming={isMotionReduced ? 1 : 200}
      backdropTransitionInTiming={isMotionReduced ? 1 : 250}
      backdropTransitionOutTiming={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.fill, { backgroundColor: colors.scrim }]}
          onPress={onClose}
        />
      }
      backdropOpacity={0.5}
      style={styles.modal}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      onModalHide={onHidden}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View
          style={[
            styles.sheet,
            fullHeight && styles.fill,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
          ]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </View>
          {fullHeight ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, styles.scrollContent]}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  scrollContent: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
