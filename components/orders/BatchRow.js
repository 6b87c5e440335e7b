import { formatDestination } from '@parcelwren/rules/addressText';
import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useStartOrderLabel } from '../../hooks/orders';
import { translateMessage } from '../../locales';
import { removeFromBatch } from '../../stores/batch';
import { formatPackage, formatService, joinDetails } from '../../utils/format';
import { formatBuyer, formatOrderItems } from '../../utils/orderText';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import WrapRow from '../WrapRow';

function Panel({ icon, label, value, isWarning = false, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const iconColor = isWarning ? 'warning' : 'secondaryText';
  return (
    <Container
      style={[styles.panel, { backgroundColor: isWarning ? colors.warningTint : colors.panel }]}
      onPress={onPress}
    >
      <Icon name={icon} size={18} color={iconColor} />
      <WrapRow style={styles.panelText}>
        <AppText>{label}</AppText>
        {Boolean(value) && (
          <AppText variant="strong" color={isWarning ? 'warning' : 'text'}>
            {value}
          </AppText>
        )}
      </WrapRow>
      {onPress && <Icon name="chevron-right" size={18} color={iconColor} />}
    </Container>
  );
}

function ProblemPanel({ row: { order, problem, package: parcel }, onEdit, onRetry }) {
  const { t } = useTranslation('orders');
  const startOrderLabel = useStartOrderLabel();
  const shipSeparately = {
    value: t('batch.shipSeparately'),
    onPress: () => startOrderLabel(order, parcel),
  };
  const remediesByCode = {
    package: { value: t('batch.setPackage'), onPress: () => onEdit('package') },
    quote: { value: t('common:retry'), onPress: onRetry },
    address: shipSeparately,
    customs: shipSeparately,
    hazmat: shipSeparately,
  };
  return (
    <Panel
      isWarning
      icon="alert-triangle"
      label={translateMessage(problem.message)}
      {...remediesByCode[problem.code]}
    />
  );
}

function RatePanels({ row: { package: parcel, rate }, onEdit }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <Panel
        icon="package"
        label={joinDetails(formatPackage(parcel), parcel.hazmat_category && t('batch.hazmat'))}
        onPress={() => onEdit('package')}
      />
      <Panel
        icon="truck"
        label={formatService(rate.service)}
        value={formatCents(rate.amount_cents)}
        onPress={() => onEdit('service')}
      />
    </>
  );
}

/** `onEdit` receives 'package' or 'service'. */
export default function BatchRow({ row, onEdit, onRetry }) {
  const { t } = useTranslation('orders');
  const { order } = row;
  const buyer = formatBuyer(order);
  return (
    <Card role="group" aria-label={buyer} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText variant="title">{buyer}</AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {joinDetails(
              order.buyer_address && formatDestination(order.buyer_address),
              formatOrderItems(order.items),
            )}
          </AppText>
        </View>
        <IconButton
          icon="x"
          color="secondaryText"
          label={t('batch.remove', { buyer })}
          style={styles.remove}
          onPress={() => removeFromBatch(order.id)}
        />
      </View>
      {row.problem ? (
        <ProblemPanel row={row} onEdit={onEdit} onRetry={onRetry} />
      ) : (
        <RatePanels row={row} onEdit={onEdit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACING.xs },
  headerText: { flex: 1 },
  remove: { marginTop: -SPACING.md, marginRight: -SPACING.md },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  panelText: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
