import { addressSchema } from '@parcelwren/rules/address';
import { computeCustomsTotals, findCustomsErrors, requiresItn } from '@parcelwren/rules/customs';
import { createRefinement } from '@parcelwren/rules/fields';
import { useNavigation } from '@react-navigation/native';
import { useFieldArray } from 'react-hook-form';
import { customsAmountsSchema, customsFormSchema } from '../utils/customsForm';
import { packageFormSchema } from '../utils/packageForm';
import { useDraftForm } from './useDraftForm';

/** The customs form, with its running totals. */
export function useCustomsStep(draft) {
  const navigation = useNavigation();
  const countryCode = addressSchema.safeParse(draft.addresses.to).data?.country;
  const packageWeightOz = packageFormSchema.safeParse(draft.package).data?.weight_oz ?? 0;
  const findErrors = (customs) => findCustomsErrors(customs, { packageWeightOz, countryCode });

  const { form, submit } = useDraftForm({
    draft,
    section: 'customs',
    schema: customsFormSchema.superRefine(createRefinement(findErrors)),
    onSubmit: () => navigation.navigate('Rates'),
  });
  const items = useFieldArray({ control: form.control, name: 'items' });
  const amounts = customsAmountsSchema.parse(draft.customs.items);
  const itemsError = form.formState.errors.items;

  return {
    form,
    submit,
    items,
    packageWeightOz,
    totals: computeCustomsTotals(amounts),
    totalsError: itemsError?.root?.message ?? itemsError?.message,
    isDomestic: countryCode === 'US',
    showsItn: draft.customs.itn !== '' || requiresItn({ items: amounts, countryCode }),
  };
}
