import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

export default function SignOutRow() {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const signOut = useSignOut();
  const [isBlocked, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('title')}
        trailing={null}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isBlocked}
        title={t('confirmTitle')}
        message={t('message')}
        confirmLabel={t('title')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
