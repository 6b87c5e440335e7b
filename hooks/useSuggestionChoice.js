import { formatAddressee } from '@parcelwren/rules/addressText';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getSuggestedValues } from '../utils/addressForm';

export const MIN_SUGGESTION_LENGTH = 3;

function findMissingField(address, { needsNumber, hasUnits, isSender }) {
  if (needsNumber) return 'street1';
  if (hasUnits && !address.street2) return 'street2';
  if (!formatAddressee(address)) return 'name';
  return isSender && !address.phone ? 'phone' : null;
}

/** Tracks which address field shows suggestions, and fills the form from the chosen one. */
export function useSuggestionChoice(fields, { isSender, nearZipCode }) {
  const { address, getAddress, setFields, focusField } = fields;
  const [typedField, setTypedField] = useState(null);
  const [building, setBuilding] = useState(null);

  function fillAndAdvance(values, streetDetails) {
    setFields(values);
    setTypedField(null);
    const missingField = findMissingField(getAddress(), { ...streetDetails, isSender });
    if (missingField) {
      focusField(missingField);
    } else {
      Keyboard.dismiss();
    }
  }

  function chooseSuggestion(suggestion) {
    const units = suggestion.units ?? [];
    setBuilding({ street1: suggestion.address.street1, units });
    fillAndAdvance(getSuggestedValues(suggestion, { field: typedField, typedAddress: address }), {
      hasUnits: units.length > 0,
      needsNumber: suggestion.source === 'index' && !/^\d/.test(suggestion.address.street1),
    });
  }

  /** The props that make `field` a SuggestingField. */
  function getSuggestingProps(field) {
    const isSuggesting =
      typedField === field && address[field].trim().length >= MIN_SUGGESTION_LENGTH;
    return {
      onChangeText: () => setTypedField(field),
      suggestionProps: isSuggesting && { field, address, nearZipCode, onChoose: chooseSuggestion },
    };
  }

  const isUnitMissing = building?.street1 === address.street1 && address.street2 === '';
  return {
    getSuggestingProps,
    fillAndAdvance,
    closeSuggestions: () => setTypedField(null),
    unitChoices: isUnitMissing ? building.units : [],
  };
}
