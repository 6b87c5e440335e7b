import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import ExplanationRow from '../../components/ExplanationRow';
import Screen from '../../components/Screen';
import { useDeleteAccount, useUser } from '../../hooks/account';

export default function DeleteAccountScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { email } = useUser();
  const deleteAccount = useDeleteAccount();
  const [isBlocked, setIsAsking] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={<Button variant="danger" label={t('button')} onPress={() => setIsAsking(true)} />}
    >
      <Card>
        <ExplanationRow
          icon="trash-2"
          tone="danger"
          title={t('deleted.title')}
          text={t('deleted.text')}
        />
        <ExplanationRow
          icon="archive"
          tone="neutral"
          title={t('kept.title')}
          text={t('kept.text')}
        />
        <ExplanationRow
          icon="star"
          tone="warning"
          title={t('subscription.title')}
          text={t('subscription.text')}
        />
      </Card>
      <ConfirmSheet
        visible={isBlocked}
        title={t('confirmTitle', { email })}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        busy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
