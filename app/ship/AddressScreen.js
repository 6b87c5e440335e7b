import { normalizeZipCode } from '@parcelwren/rules/usRegions';
import { useTranslation } from 'react-i18next';
import AddressFields from '../../components/address/AddressFields';
import AddressReviewSheet from '../../components/address/AddressReviewSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormSwitch from '../../components/FormSwitch';
import InputLock from '../../components/InputLock';
import SectionCard from '../../components/SectionCard';
import OrderNotice from '../../components/ship/OrderNotice';
import SenderCard from '../../components/ship/SenderCard';
import StepScreen from '../../components/ship/StepScreen';
import { useAddressStep } from '../../hooks/useAddressStep';
import { useIsOnline } from '../../stores/connection';

export default function AddressScreen({ draft }) {
  const { t } = useTranslation('address');
  const isOnline = useIsOnline();
  const { form, submit, isSubmitting, error, review } = useAddressStep(draft);
  const sender = draft.addresses.from;

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common:continue')}
        busy={isSubmitting}
        disabled={!isOnline}
        onPress={submit}
      />
    </>
  );
  return (
    <StepScreen draft={draft} footer={footer}>
      <OrderNotice draft={draft} />
      <InputLock isLocked={isSubmitting}>
        <SenderCard form={form} sender={sender} />
        <SectionCard icon="map-pin" title={t('to')}>
          <AddressFields
            canPickRecipient
            form={form}
            prefix="to."
            nearZipCode={normalizeZipCode(sender.postal_code)?.slice(0, 5)}
          />
          <FormSwitch form={form} name="saveRecipient" title={t('saveRecipient')} />
        </SectionCard>
      </InputLock>
      <AddressReviewSheet review={review} />
    </StepScreen>
  );
}
