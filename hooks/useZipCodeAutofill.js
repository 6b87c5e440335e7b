import { usesZipCode } from '@parcelwren/rules/address';
import { normalizeZipCode } from '@parcelwren/rules/usRegions';
import { useMutation } from '@tanstack/react-query';
import pickBy from 'lodash/pickBy';
import { useRef } from 'react';
import { useServices } from '../contexts/services';

/**
 * Returns a handler for the ZIP Code field that fills the city and state, but never over what the
 * user typed. A failed lookup leaves an ordinary form.
 */
export function useZipCodeAutofill({ getAddress, setFields }) {
  const { api } = useServices();
  const autofilledValues = useRef({});

  const lookup = useMutation({
    mutationFn: (zipCode) => api.findPostalCodes({ postal_code: zipCode }),
    onSuccess({ places: [place] }, zipCode) {
      const address = getAddress();
      if (!place || !address.postal_code.includes(zipCode)) return;
      autofilledValues.current = pickBy(
        { city: place.city, region: place.region },
        (value, field) =>
          address[field] === '' || address[field] === autofilledValues.current[field],
      );
      setFields(autofilledValues.current);
    },
  });

  return function handleZipCodeChange(text) {
    const zipCode = normalizeZipCode(text);
    if (zipCode && usesZipCode(getAddress().country)) lookup.mutate(zipCode.slice(0, 5));
  };
}
