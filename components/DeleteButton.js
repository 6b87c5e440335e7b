import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';
import IconButton from './IconButton';

/** A trash button that asks before it calls `onDelete`, which may return a promise. */
export default function DeleteButton({ label, title, message, confirmLabel, onDelete }) {
  const { t } = useTranslation();
  const [isBlocked, setIsAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => onDelete(),
    onSuccess: () => setIsAsking(false),
  });
  return (
    <>
      <IconButton
        icon="trash-2"
        color="secondaryText"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isBlocked}
        title={title}
        message={message}
        confirmLabel={confirmLabel ?? t('delete')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
