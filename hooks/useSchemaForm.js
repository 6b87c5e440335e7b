import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep';
import has from 'lodash/has';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

/** Calls `listener(values)` with a copy of the values whenever they differ from the last ones. */
export function subscribeToValues(form, listener) {
  let lastValues = cloneDeep(form.getValues());
  return form.subscribe({
    formState: { values: true },
    callback({ values }) {
      if (isEqual(values, lastValues)) return;
      lastValues = cloneDeep(values);
      listener(lastValues);
    },
  });
}

/**
 * A form validated by a schema from the rules. `onSubmit` receives the parsed values. When it
 * rejects, field errors appear at their fields and any other failure becomes `error`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    reValidateMode: 'onSubmit',
  });
  const [error, setError] = useState(null);
  const { isSubmitting, isSubmitted } = form.formState;

  // Rules span fields (pounds and ounces, state and ZIP Code), so any change revalidates them all.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribeToValues(form, () => form.trigger());
  }, [form, isSubmitted]);

  function showFailure(failure) {
    const fieldErrors = Object.entries(failure.fields ?? {}).filter(([name]) =>
      has(form.getValues(), name),
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setError(failure);
  }

  async function submitValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (failure) {
      showFailure(failure);
    }
  }

  async function submit() {
    if (isSubmitting) return;
    setError(null);
    await form.handleSubmit(submitValues)();
  }

  return { form, submit, isSubmitting, error };
}
