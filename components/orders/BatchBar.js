import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { startBatch } from '../../stores/batch';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import WrapRow from '../WrapRow';

/** The actions on the orders awaiting shipment. `selection` comes from `useOrderSelection`. */
export default function BatchBar({ selection, awaitingCount }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isActive, maxBatchSize } = selection;
  const orderIds = isActive ? selection.selectedIds : selection.fullBatchIds;
  const count = orderIds.length;
  const isOverLimit = awaitingCount > maxBatchSize;

  function openBatch() {
    startBatch(orderIds);
    selection.endSelection();
    navigation.navigate('Batch');
  }

  function getShipLabel() {
    if (isActive) return t('selection.shipSelected', { count });
    return isOverLimit ? t('selection.shipFirst', { count }) : t('selection.shipAll', { count });
  }

  return (
    <>
      {isActive && (
        <WrapRow>
          <AppText variant="title" aria-live="polite" style={styles.grow}>
            {t(count === maxBatchSize ? 'selection.fullCount' : 'selection.count', { count })}
          </AppText>
          {count < selection.fullBatchIds.length && (
            <Chip
              label={
                isOverLimit
                  ? t('selection.selectFirst', { count: maxBatchSize })
                  : t('selection.selectAll')
              }
              onPress={selection.selectAll}
            />
          )}
          <Chip label={t('common:cancel')} onPress={selection.endSelection} />
        </WrapRow>
      )}
      <WrapRow>
        {!isActive && (
          <Button
            variant="secondary"
            label={t('selection.select')}
            onPress={selection.startSelection}
          />
        )}
        <Button
          icon="layers"
          label={getShipLabel()}
          disabled={!isOnline || count === 0}
          style={styles.grow}
          onPress={openBatch}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
