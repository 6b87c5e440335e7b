import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCopyText } from '../../hooks/useCopyText';
import AppText from '../AppText';
import IconButton from '../IconButton';

export default function TrackingNumber({ label }) {
  const { t } = useTranslation('labels');
  const { copyText, status } = useCopyText();
  const isCopied = status === 'success';
  const caption = t('trackingNumber.caption', { context: status });
  useAnnouncement(isCopied && caption);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          aria-live="polite"
          variant="caption"
          color={isCopied ? 'success' : 'secondaryText'}
        >
          {caption}
        </AppText>
        <AppText selectable testID="tracking-number" variant="strong">
          {formatTrackingNumber(label.tracking_number)}
        </AppText>
      </View>
      <IconButton
        icon={isCopied ? 'check' : 'copy'}
        color={isCopied ? 'success' : 'accent'}
        label={t('trackingNumber.copy')}
        onPress={() => copyText(label.tracking_number)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  text: { flex: 1 },
});
