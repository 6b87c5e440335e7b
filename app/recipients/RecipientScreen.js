import { formatAddressee } from '@parcelwren/rules/addressText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressEditor from '../../components/address/AddressEditor';
import DeleteButton from '../../components/DeleteButton';
import { useDeleteRecipient, useRecipients, useSaveRecipient } from '../../hooks/recipients';

/** Edits the recipient with the `id` parameter, or adds one. */
export default function RecipientScreen({ navigation, route }) {
  const { t } = useTranslation('address');
  const recipients = useRecipients().data?.recipients;
  const [recipient] = useState(() => recipients?.find(({ id }) => id === route.params?.id));
  const saveRecipient = useSaveRecipient();
  const deleteRecipient = useDeleteRecipient();

  async function deleteAndLeave() {
    await deleteRecipient.mutateAsync(recipient.id);
    navigation.goBack();
  }

  const deleteButton = recipient && (
    <DeleteButton
      label={t('recipients.delete')}
      title={t('recipients.deleteTitle', { name: formatAddressee(recipient) })}
      message={t('recipients.deleteMessage')}
      onDelete={deleteAndLeave}
    />
  );
  return (
    <AddressEditor
      title={recipient ? t('recipients.edit') : t('recipients.add')}
      actions={deleteButton}
      address={recipient}
      onSave={(address) => saveRecipient.mutateAsync({ id: recipient?.id, address })}
    />
  );
}
