import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/** Requests confirmation of an irreversible action. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  busy,
  error,
  onConfirm,
  onClose,
  ...props
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={() => onConfirm()} />
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} {...props}>
      <AppText color="secondaryText">{message}</AppText>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
