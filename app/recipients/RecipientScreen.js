import { formatAddressee } from '@parcelwren/rules/addressText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressEditor from '../../components/address/AddressEditor';
import DeleteButton from '../../components/DeleteButton';
import { useDeleteRecipient, useRecipients, useSaveRecipient } from '../../hooks/recipients';

/** Edits the recipient with the `id` parameter, or adds one. */
export default function RecipientScreen({ route }) {
  const { t } = useTranslation('address');
  const recipients = useRecipients().data?.recipients;
  const [recipient] = useState(() => recipients?.find(({ id }) => id === route.params?.id));
  const saveRecipient = useSaveRecipient();
  const deleteRecipient = useDeleteRecipient();

  const renderDeleteButton = (closeEditor) => (
    <DeleteButton
      label={t('recipients.delete')}
      title={t('recipients.deleteTitle', { name: formatAddressee(recipient) })}
      message={t('recipients.deleteMessage')}
      onDelete={() => deleteRecipient.mutateAsync(recipient.id).then(closeEditor)}
    />
  );
  return (
    <AddressEditor
      title={recipient ? t('recipients.edit') : t('recipients.add')}
      renderActions={recipient && renderDeleteButton}
      address={recipient}
      onSave={(address) => saveRecipient.mutateAsync({ id: recipient?.id, address })}
    />
  );
}
