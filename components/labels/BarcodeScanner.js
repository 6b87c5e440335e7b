import { extractTrackingNumbers, isValidTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { CameraView } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';

// USPS labels repeat the GS1-128 barcode's content in a Data Matrix code.
const SCANNER_SETTINGS = { barcodeTypes: ['code128', 'datamatrix'] };

/** Calls `onScan(trackingNumber)` once, for the first barcode with a valid check digit. */
export default function BarcodeScanner({ onScan }) {
  const { t } = useTranslation('labels', { keyPrefix: 'scan' });
  const { colors } = useTheme();
  const hasScannedRef = useRef(false);
  const [hasUnknownBarcode, setHasUnknownBarcode] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(hasUnknownBarcode && t('notTracking'));

  // On Android, `data` is ML Kit's display value, which may omit part of `raw`.
  function handleBarcode({ data, raw }) {
    if (hasScannedRef.current) return;
    const trackingNumber = extractTrackingNumbers(raw ?? data).trackingNumbers.find(
      isValidTrackingNumber,
    );
    if (!trackingNumber) {
      setHasUnknownBarcode(true);
      return;
    }
    hasScannedRef.current = true;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onScan(trackingNumber);
  }

  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-off"
        tone="neutral"
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      />
    );
  }

  const darkBackground = { backgroundColor: colors.scrim };
  return (
    <View style={[styles.container, darkBackground]}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        style={StyleSheet.absoluteFill}
        onBarcodeScanned={handleBarcode}
        onMountError={() => setHasMountError(true)}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay, darkBackground]} />
      <View style={[styles.frame, { borderColor: colors.paper }]} />
      <View style={[styles.hint, darkBackground]}>
        <AppText aria-live="polite" variant="strong" color="paper" align="center">
          {t(hasUnknownBarcode ? 'notTracking' : 'hint')}
        </AppText>
      </View>
      <IconButton
        icon={isTorchOn ? 'zap-off' : 'zap'}
        color="paper"
        label={t(isTorchOn ? 'torchOff' : 'torchOn')}
        style={[styles.torchButton, darkBackground]}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  overlay: { opacity: 0.3 },
  frame: { width: '100%', maxWidth: 480, height: 160, borderWidth: 3, borderRadius: RADIUS.sheet },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.sheet },
  torchButton: { width: 56, height: 56, borderRadius: RADIUS.pill },
});
