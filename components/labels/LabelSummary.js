import { formatAddressee, formatDestination } from '@parcelwren/rules/addressText';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { formatService, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import WrapRow from '../WrapRow';
import StatusBadge from './StatusBadge';
import TrackingNumber from './TrackingNumber';

export default function LabelSummary({ label }) {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  const { to } = label.shipment;
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        <WrapRow testID="label-status">
          <StatusBadge status={label.status} />
          {label.archived && <Badge icon="archive" label={t('list.archived')} />}
        </WrapRow>
        <View>
          <AppText variant="page" color="onGradient">
            {formatAddressee(to)}
          </AppText>
          <AppText color="onGradient">
            {joinDetails(formatDestination(to), formatService(label.service))}
          </AppText>
        </View>
      </LinearGradient>
      {label.tracking_number !== null && (
        <View style={styles.trackingNumber}>
          <TrackingNumber label={label} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  hero: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  trackingNumber: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
