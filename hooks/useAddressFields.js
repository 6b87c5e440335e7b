import { ADDRESS_FIELDS } from '@parcelwren/rules/address';
import zipObject from 'lodash/zipObject';
import { useWatch } from 'react-hook-form';

/** Reads and writes the address whose fields in `form` start with `prefix`, such as "to.". */
export function useAddressFields(form, prefix) {
  const getName = (field) => `${prefix}${field}`;
  const names = ADDRESS_FIELDS.map(getName);
  const watchedValues = useWatch({ control: form.control, name: names });

  return {
    address: zipObject(ADDRESS_FIELDS, watchedValues),
    getName,
    /** The values right now, for use after an `await`. */
    getAddress: () => zipObject(ADDRESS_FIELDS, form.getValues(names)),
    setFields(values) {
      Object.entries(values).forEach(([field, value]) => form.setValue(getName(field), value));
    },
    focusField: (field) => form.setFocus(getName(field)),
  };
}
