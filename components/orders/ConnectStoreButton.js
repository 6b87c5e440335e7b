import { useTranslation } from 'react-i18next';
import { useBeginStoreConnection } from '../../hooks/storeConnections';
import { useIsOnline } from '../../stores/connection';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

export default function ConnectStoreButton(buttonProps) {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const connection = useBeginStoreConnection();
  return (
    <>
      <ErrorNotice error={connection.error} />
      <Button
        icon="link"
        label={t('connect.button')}
        busy={connection.isPending}
        disabled={!isOnline}
        onPress={() => connection.mutate()}
        {...buttonProps}
      />
    </>
  );
}
