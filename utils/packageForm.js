import { createPackageFormSchema } from '@parcelwren/rules/packages';
import { splitWeight } from './format';
import { DECIMAL_SEPARATOR, formatNumberInput } from './numberText';

export const packageFormSchema = createPackageFormSchema({ decimalSeparator: DECIMAL_SEPARATOR });

/** Converts a package, which may be partial, to the text of the package form. */
export function buildPackageValues(parcel = {}) {
  const { pounds, ounces } = splitWeight(parcel.weight_oz ?? 0);
  return {
    package_type: parcel.package_type ?? 'box',
    length_in: formatNumberInput(parcel.length_in),
    width_in: formatNumberInput(parcel.width_in),
    height_in: formatNumberInput(parcel.height_in),
    weight_lb: formatNumberInput(pounds || null),
    weight_oz: formatNumberInput(ounces || null),
  };
}
