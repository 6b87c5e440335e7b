import { createNumberField } from '@parcelwren/rules/fields';
import { parseCents } from '@parcelwren/rules/numbers';
import { insuranceCentsSchema } from '@parcelwren/rules/shipment';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DECIMAL_SEPARATOR, formatCentsInput } from '../../utils/numberText';
import AppText from '../AppText';
import Button from '../Button';
import NumberField from '../NumberField';
import Sheet from '../Sheet';

const insuranceFormSchema = z.object({
  value: createNumberField((text) => parseCents(text, { decimalSeparator: DECIMAL_SEPARATOR }))
    .transform((cents) => cents ?? 0)
    .pipe(insuranceCentsSchema),
});

export default function InsuranceSheet({ visible, insuranceCents, onChange, onClose }) {
  const { t } = useTranslation('ship');
  const { form, submit } = useSchemaForm({
    schema: insuranceFormSchema,
    defaultValues: { value: formatCentsInput(insuranceCents) },
    onSubmit: ({ value }) => applyInsurance(value),
  });

  function applyInsurance(cents) {
    onChange(cents);
    onClose();
  }

  const footer = (
    <>
      <Button label={t('options.applyInsurance')} onPress={submit} />
      {insuranceCents > 0 && (
        <Button
          variant="secondary"
          label={t('options.removeInsurance')}
          onPress={() => applyInsurance(0)}
        />
      )}
    </>
  );
  return (
    <Sheet visible={visible} title={t('options.insurance')} footer={footer} onClose={onClose}>
      <AppText color="secondaryText">{t('options.insuranceMessage')}</AppText>
      <NumberField
        form={form}
        name="value"
        label={t('options.insuredValue')}
        unit={t('customs.valueUnit')}
        keyboardType="decimal-pad"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
