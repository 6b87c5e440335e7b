import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useLabelImage } from '../../hooks/labelFiles';
import AppText from '../AppText';
import ErrorNotice from '../ErrorNotice';

/** The label's first page, or its Label Broker QR code with instructions. */
export default function LabelPreview({ label }) {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  const image = useLabelImage(label);
  const isQrCode = Boolean(label.label_broker_id);
  const paperColors = {
    backgroundColor: image.data ? colors.paper : colors.panel,
    borderColor: colors.divider,
  };

  return (
    <View style={styles.container}>
      {image.isError ? (
        <ErrorNotice error={image.error} onRetry={image.refetch} />
      ) : (
        <View style={[styles.paper, isQrCode ? styles.qrCode : styles.label, paperColors]}>
          {image.data ? (
            <Image
              accessible
              accessibilityLabel={t(isQrCode ? 'preview.qrImage' : 'preview.labelImage')}
              source={{ uri: image.data.uri }}
              // expo-image's own cache would persist after a refund request or sign-out.
              cachePolicy="none"
              contentFit="contain"
              style={styles.image}
            />
          ) : (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
          )}
        </View>
      )}
      {isQrCode && (
        <View>
          <AppText selectable variant="title" align="center">
            {t('preview.labelBrokerId', { id: label.label_broker_id })}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('preview.qrHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  paper: {
    alignSelf: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
  label: { width: 208, height: 308, padding: SPACING.xs },
  qrCode: { width: 232, height: 232, padding: SPACING.sm },
  image: { flex: 1 },
});
