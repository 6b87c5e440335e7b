import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback } from 'react';
import { selectCurrentDraft, updateDraft, useDraftsStore } from '../stores/drafts';
import { subscribeToValues, useSchemaForm } from './useSchemaForm';

/** A `useSchemaForm` whose values are `draft[section]`, saved to the device as they are typed. */
export function useDraftForm({ draft, section, schema, onSubmit }) {
  const schemaForm = useSchemaForm({ schema, defaultValues: draft[section], onSubmit });
  const { form } = schemaForm;

  useFocusEffect(
    useCallback(() => {
      // A later step can change this one, as Rates does when it switches to flat rate.
      const { id, [section]: storedValues } = selectCurrentDraft(useDraftsStore.getState());
      if (!isEqual(storedValues, form.getValues())) form.reset(storedValues);
      return subscribeToValues(form, (values) => updateDraft(id, { [section]: values }));
    }, [form, section]),
  );

  return schemaForm;
}
