import { formatLocation } from '@parcelwren/rules/addressText';
import { useNavigation } from '@react-navigation/native';
import { updateDraft } from '../stores/drafts';
import { buildAddressValues } from '../utils/addressForm';
import { addressStepSchema } from '../utils/draft';
import { useSetReturnAddress, useUser } from './account';
import { useSaveRecipient } from './recipients';
import { useAddressReview } from './useAddressReview';
import { useDraftForm } from './useDraftForm';

/** The From/To form: checks both addresses, saves what the user asked to keep, and moves on. */
export function useAddressStep(draft) {
  const navigation = useNavigation();
  const returnAddress = useUser().default_from_address;
  const review = useAddressReview();
  const saveRecipient = useSaveRecipient();
  const setReturnAddress = useSetReturnAddress();

  /** Asks about a location only once. The return address was reviewed when it was saved. */
  async function reviewOnce(address, role) {
    const location = formatLocation(address);
    const isReturnAddress = returnAddress && formatLocation(returnAddress) === location;
    if (isReturnAddress || draft.reviewedLocations.includes(location)) return address;
    const chosenAddress = await review.reviewAddress(address, role);
    if (chosenAddress) step.form.setValue(role, buildAddressValues(chosenAddress));
    return chosenAddress;
  }

  async function submitAddresses(values) {
    const from = await reviewOnce(values.from, 'from');
    if (!from) return;
    const to = await reviewOnce(values.to, 'to');
    updateDraft(draft.id, { reviewedLocations: [from, to].filter(Boolean).map(formatLocation) });
    if (!to) return;
    if (!returnAddress) await setReturnAddress.mutateAsync(from);
    if (values.saveRecipient) await saveRecipient.mutateAsync({ address: to });
    if (navigation.isFocused()) navigation.navigate('Package');
  }

  const step = useDraftForm({
    draft,
    section: 'addresses',
    schema: addressStepSchema,
    onSubmit: submitAddresses,
  });
  return { ...step, review };
}
