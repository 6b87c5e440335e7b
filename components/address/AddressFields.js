import { usesZipCode } from '@parcelwren/rules/address';
import { getAddressFormat } from '@parcelwren/rules/countries';
import { normalizeZipCode } from '@parcelwren/rules/usRegions';
import { useTranslation } from 'react-i18next';
import { useAddressFields } from '../../hooks/useAddressFields';
import { usePasteAddress } from '../../hooks/usePasteAddress';
import { MIN_SUGGESTION_LENGTH, useSuggestionChoice } from '../../hooks/useSuggestionChoice';
import { useZipCodeAutofill } from '../../hooks/useZipCodeAutofill';
import { buildAddressValues } from '../../utils/addressForm';
import Button from '../Button';
import Chip from '../Chip';
import ChipStrip from '../ChipStrip';
import Columns from '../Columns';
import FormField from '../FormField';
import CountryField from './CountryField';
import PasteNotice from './PasteNotice';
import RecipientPicker from './RecipientPicker';
import SuggestingField from './SuggestingField';
import ZipCodeChoices from './ZipCodeChoices';

// The system autofills the phone owner's details, which suit the sender only.
const SENDER_AUTOCOMPLETE = {
  name: 'name',
  company: 'organization',
  street1: 'address-line1',
  street2: 'address-line2',
  postal_code: 'postal-code',
  phone: 'tel',
  email: 'email',
};

/** An address in `form`, with Paste address and suggestions. It belongs inside a card. */
export default function AddressFields({
  form,
  prefix = '',
  isSender = false,
  canPickRecipient = false,
  nearZipCode,
}) {
  const { t } = useTranslation('address');
  const fields = useAddressFields(form, prefix);
  const paste = usePasteAddress(fields);
  const choice = useSuggestionChoice(fields, { isSender, nearZipCode });
  const handleZipCodeChange = useZipCodeAutofill(fields);

  const { address } = fields;
  const format = getAddressFormat(address.country);
  const hasZipCode = usesZipCode(address.country);
  const showsPostalCode = format.postalCode !== 'unused' || address.postal_code !== '';
  const suggestsZipCodes =
    hasZipCode &&
    !normalizeZipCode(address.postal_code) &&
    address.city.length >= MIN_SUGGESTION_LENGTH;

  function getFieldProps(field, { next, isOptional = false, label = field } = {}) {
    return {
      form,
      name: fields.getName(field),
      nextName: next && fields.getName(next),
      label: t(`fields.${label}`),
      isOptional,
      warning: paste.uncertainFields.includes(field) && t('paste.uncertainField'),
      autoComplete: (isSender && SENDER_AUTOCOMPLETE[field]) || 'off',
      autoCapitalize: 'words',
      onFocus: choice.closeSuggestions,
    };
  }

  function pasteAddress() {
    choice.closeSuggestions();
    paste.startPaste();
  }

  function pickRecipient(recipient) {
    paste.confirmPaste();
    choice.fillAndAdvance(buildAddressValues(recipient));
  }

  return (
    <>
      <Columns minWidth="auto">
        <Button
          compact
          variant="tinted"
          icon="clipboard"
          label={t('paste.button')}
          busy={paste.isPending}
          onPress={pasteAddress}
        />
        {canPickRecipient && <RecipientPicker onPick={pickRecipient} />}
      </Columns>
      <PasteNotice paste={paste} address={address} />
      <SuggestingField
        {...getFieldProps('name', { next: 'street1' })}
        {...choice.getSuggestingProps('name')}
      />
      <SuggestingField
        {...getFieldProps('company', { next: 'street1', isOptional: true })}
        {...choice.getSuggestingProps('company')}
      />
      {(!isSender || address.country !== 'US') && <CountryField {...getFieldProps('country')} />}
      <SuggestingField
        {...getFieldProps('street1', { next: 'street2' })}
        {...choice.getSuggestingProps('street1')}
      />
      <Columns>
        <FormField
          {...getFieldProps('street2', {
            next: showsPostalCode ? 'postal_code' : 'city',
          })}
        />
        {showsPostalCode && (
          <FormField
            {...getFieldProps('postal_code', {
              next: 'city',
              label: hasZipCode ? 'zipCode' : 'postalCode',
              isOptional: format.postalCode !== 'required',
            })}
            inputMode={hasZipCode ? 'numeric' : 'text'}
            autoCapitalize="characters"
            onChangeText={handleZipCodeChange}
          />
        )}
      </Columns>
      {choice.unitChoices.length > 0 && (
        <ChipStrip caption={t('suggestions.units')}>
          {choice.unitChoices.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              onPress={() => choice.fillAndAdvance({ street2: unit })}
            />
          ))}
        </ChipStrip>
      )}
      <Columns>
        <FormField {...getFieldProps('city', { next: 'region' })} />
        <FormField
          {...getFieldProps('region', {
            next: 'phone',
            label: format.regionKind,
            isOptional: !format.isRegionRequired,
          })}
        />
      </Columns>
      {suggestsZipCodes && (
        <ZipCodeChoices address={address} nearZipCode={nearZipCode} onChoose={fields.setFields} />
      )}
      <FormField
        {...getFieldProps('phone', { next: 'email', isOptional: !isSender })}
        inputMode="tel"
        hint={isSender && t('senderPhoneHint')}
      />
      <FormField
        {...getFieldProps('email', { isOptional: true })}
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}
