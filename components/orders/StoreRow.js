import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsSyncing } from '../../hooks/orders';
import { useDisconnectStore } from '../../hooks/storeConnections';
import { formatDateTime } from '../../utils/format';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ConnectStoreButton from './ConnectStoreButton';

const WARNING_STATES = ['expired', 'failed'];

function getSyncState(store, isSyncing) {
  if (store.status === 'expired') return 'expired';
  if (isSyncing) return 'syncing';
  if (store.has_sync_failed) return 'failed';
  return store.last_synced_at ? 'synced' : 'unsynced';
}

export default function StoreRow({ store }) {
  const { t } = useTranslation('orders');
  const disconnect = useDisconnectStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const syncState = getSyncState(store, useIsSyncing());
  const isWarning = WARNING_STATES.includes(syncState);
  const { username, last_synced_at: syncedAt } = store;

  return (
    <View>
      <ListRow
        icon={isWarning ? 'alert-triangle' : 'shopping-bag'}
        tone={isWarning ? 'warning' : 'accent'}
        title={username}
        subtitle={t(`store.states.${syncState}`, { time: syncedAt && formatDateTime(syncedAt) })}
        trailing={
          <IconButton
            icon="log-out"
            color="secondaryText"
            label={t('store.disconnectLabel', { username })}
            style={styles.disconnect}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {syncState === 'expired' && (
        <View style={styles.reconnect}>
          <ConnectStoreButton compact variant="tinted" label={t('store.reconnect')} />
        </View>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('store.disconnectTitle', { username })}
        message={t('store.disconnectMessage')}
        confirmLabel={t('store.disconnect')}
        busy={disconnect.isPending}
        error={disconnect.error}
        onConfirm={() => disconnect.mutate(store.id)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disconnect: { marginRight: -SPACING.sm },
  reconnect: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
