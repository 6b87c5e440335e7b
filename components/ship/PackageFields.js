import { FLAT_RATE_DIMENSIONS, FLAT_RATE_TYPES, isFlatRate } from '@parcelwren/rules/packages';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDimensions, joinDetails } from '../../utils/format';
import ChoiceTile from '../ChoiceTile';
import Columns from '../Columns';
import FieldMessage from '../FieldMessage';
import FormSelect from '../FormSelect';
import NumberField from '../NumberField';
import SavedPackageChips from './SavedPackageChips';

const DEFAULT_FLAT_RATE_TYPE = 'flat_rate_medium_box';

/** Narrow fields side by side, with one message line for all of them. */
function MeasurementRow({ form, fields, minWidth, hint }) {
  const { errors } = useFormState({ control: form.control });
  const error = fields.map(({ name }) => errors[name]?.message).find(Boolean);
  return (
    <View>
      <Columns minWidth={minWidth}>
        {fields.map((field) => (
          <NumberField key={field.name} hideMessage form={form} {...field} />
        ))}
      </Columns>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

function FlatRateSelect({ form }) {
  const { t } = useTranslation('ship');
  const options = FLAT_RATE_TYPES.map((value) => ({
    value,
    title: t(`common:packageTypes.${value}`),
    subtitle: joinDetails(...FLAT_RATE_DIMENSIONS[value].map(formatDimensions)),
  }));
  return (
    <View>
      <FormSelect
        form={form}
        name="package_type"
        label={t('package.flatRateType')}
        options={options}
      />
      <FieldMessage hint={t('package.flatRateHint')} />
    </View>
  );
}

/** The fields of `packageFormSchema`. They belong on a card or a sheet. */
export default function PackageFields({ form }) {
  const { t } = useTranslation('ship');
  const packageType = useWatch({ control: form.control, name: 'package_type' });
  const { errors } = useFormState({ control: form.control });
  const chooseType = (type) => form.setValue('package_type', type);

  const inches = t('package.inches');
  const sideFields = [
    { name: 'length_in', nextName: 'width_in', label: t('package.length'), unit: inches },
    { name: 'width_in', nextName: 'height_in', label: t('package.width'), unit: inches },
    { name: 'height_in', nextName: 'weight_lb', label: t('package.height'), unit: inches },
  ];
  // The limits apply to the sum of both weight fields.
  const invalid = Boolean(errors.weight_lb ?? errors.weight_oz);
  const weightFields = [
    {
      name: 'weight_lb',
      nextName: 'weight_oz',
      label: t('package.pounds'),
      unit: t('package.poundsUnit'),
      invalid,
    },
    { name: 'weight_oz', label: t('package.ounces'), unit: t('package.ouncesUnit'), invalid },
  ];

  return (
    <>
      <SavedPackageChips form={form} />
      <Columns role="radiogroup" minWidth={76}>
        <ChoiceTile
          icon="package"
          label={t('common:packageTypes.box')}
          selected={packageType === 'box'}
          onPress={() => chooseType('box')}
        />
        <ChoiceTile
          icon="mail"
          label={t('common:packageTypes.envelope')}
          selected={packageType === 'envelope'}
          onPress={() => chooseType('envelope')}
        />
        <ChoiceTile
          icon="tag"
          label={t('package.flatRate')}
          selected={isFlatRate(packageType)}
          onPress={() => chooseType(isFlatRate(packageType) ? packageType : DEFAULT_FLAT_RATE_TYPE)}
        />
      </Columns>
      {isFlatRate(packageType) ? (
        <FlatRateSelect form={form} />
      ) : (
        <MeasurementRow form={form} fields={sideFields} minWidth={76} />
      )}
      <MeasurementRow
        form={form}
        fields={weightFields}
        minWidth={100}
        hint={t('package.weightHint')}
      />
    </>
  );
}
