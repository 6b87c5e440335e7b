import { createNumberField, createRefinement } from '@parcelwren/rules/fields';
import { parseCents } from '@parcelwren/rules/numbers';
import { findInsuranceError } from '@parcelwren/rules/shipment';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DECIMAL_SEPARATOR, formatCentsInput } from '../../utils/numberText';
import AppText from '../AppText';
import Button from '../Button';
import NumberField from '../NumberField';
import Sheet from '../Sheet';

const dollarsField = createNumberField((text) =>
  parseCents(text, { decimalSeparator: DECIMAL_SEPARATOR }),
);

function createInsuranceSchema(to) {
  const findErrors = ({ value }) => ({ value: findInsuranceError(value, to) });
  return z.object({ value: dollarsField }).superRefine(createRefinement(findErrors));
}

export default function InsuranceSheet({ visible, shipment, onChange, onClose }) {
  const { t } = useTranslation('ship');
  const { to, insurance_cents: insuranceCents } = shipment;
  const { form, submit } = useSchemaForm({
    schema: createInsuranceSchema(to),
    defaultValues: { value: formatCentsInput(insuranceCents) },
    onSubmit: ({ value }) => applyInsurance(value ?? 0),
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
