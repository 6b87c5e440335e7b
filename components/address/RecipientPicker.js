import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Sheet from '../Sheet';
import RecipientSearch from './RecipientSearch';

export default function RecipientPicker({ onPick }) {
  const { t } = useTranslation('address');
  const [isOpen, setIsOpen] = useState(false);

  function pickRecipient(recipient) {
    setIsOpen(false);
    onPick(recipient);
  }

  return (
    <>
      <Button compact variant="tinted" label={t('pickSaved')} onPress={() => setIsOpen(true)} />
      <Sheet
        fullHeight
        visible={isOpen}
        title={t('recipients.title')}
        onClose={() => setIsOpen(false)}
      >
        <RecipientSearch onPick={pickRecipient} />
      </Sheet>
    </>
  );
}
