import { formatAddressee, formatDestination } from '@parcelwren/rules/addressText';
import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useStartLabel } from '../../hooks/useStartLabel';
import { useIsOnline } from '../../stores/connection';
import { formatDate, formatService, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import Icon from '../Icon';
import Touchable from '../Touchable';
import WrapRow from '../WrapRow';
import StatusBadge from './StatusBadge';
import TagBadges from './TagBadges';

function ShipAgainButton({ label }) {
  const { t } = useTranslation('labels');
  const { shipAgain } = useStartLabel();
  const isOnline = useIsOnline();
  return (
    <>
      <Divider />
      <Button
        compact
        variant="text"
        icon="repeat"
        label={t('actions.shipAgain')}
        disabled={!isOnline}
        onPress={() => shipAgain(label)}
      />
    </>
  );
}

export default function LabelCard({ label, showShipAgain = false }) {
  const navigation = useNavigation();
  const { to } = label.shipment;
  return (
    <Card testID="label-card" style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('LabelDetail', { id: label.id })}
      >
        <WrapRow style={styles.header}>
          <StatusBadge status={label.status} />
          <AppText variant="caption" color="secondaryText">
            {formatDate(label.created_at)}
          </AppText>
        </WrapRow>
        <View style={styles.body}>
          <View style={styles.text}>
            <AppText variant="heading">{formatAddressee(to)}</AppText>
            <AppText color="secondaryText">
              {joinDetails(formatDestination(to), formatService(label.service))}
            </AppText>
            {label.tracking_number !== null && (
              <AppText variant="caption" color="secondaryText" style={styles.trackingNumber}>
                {formatTrackingNumber(label.tracking_number)}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
        {label.tags.length > 0 && <TagBadges tags={label.tags} />}
      </Touchable>
      {showShipAgain && label.status !== 'purchasing' && <ShipAgainButton label={label} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  header: { justifyContent: 'space-between' },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
  trackingNumber: { fontVariant: ['tabular-nums'] },
});
