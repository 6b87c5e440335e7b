import { addressSchema, senderSchema } from '@parcelwren/rules/address';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddressReview } from '../../hooks/useAddressReview';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useIsOnline } from '../../stores/connection';
import { buildAddressValues } from '../../utils/addressForm';
import Button from '../Button';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import ErrorNotice from '../ErrorNotice';
import InputLock from '../InputLock';
import Screen from '../Screen';
import AddressFields from './AddressFields';
import AddressReviewSheet from './AddressReviewSheet';

/** A screen that edits one address, checks it with the carrier, saves it and goes back. */
export default function AddressEditor({ title, renderActions, address, isSender = false, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const review = useAddressReview();
  const { form, submit, isSubmitting, error } = useSchemaForm({
    schema: isSender ? senderSchema : addressSchema,
    defaultValues: buildAddressValues(address),
    onSubmit: saveAddress,
  });
  const guard = useDiscardGuard(form);

  async function saveAddress(typedAddress) {
    const reviewedAddress = await review.reviewAddress(typedAddress, isSender ? 'from' : 'to');
    if (!reviewedAddress) return;
    await onSave(reviewedAddress);
    closeEditor();
  }

  function closeEditor() {
    guard.allowNavigation();
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('save')} busy={isSubmitting} disabled={!isOnline} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} actions={renderActions?.(closeEditor)} footer={footer}>
      <InputLock isLocked={isSubmitting}>
        <Card>
          <AddressFields form={form} isSender={isSender} />
        </Card>
      </InputLock>
      <AddressReviewSheet review={review} />
      <ConfirmSheet
        visible={guard.isBlocked}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={guard.confirmDiscard}
        onClose={guard.cancelDiscard}
      />
    </Screen>
  );
}
