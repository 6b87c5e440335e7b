import { savedPackageSchema } from '@parcelwren/rules/packages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreatePackage } from '../../hooks/packages';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatPackage } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import FormField from '../FormField';
import Sheet from '../Sheet';

/** Validates `packageForm`, then asks for a name to save its package under. */
export default function SavePackageButton({ packageForm }) {
  const { t } = useTranslation('ship');
  const createPackage = useCreatePackage();
  const [isOpen, setIsOpen] = useState(false);
  const [summary, setSummary] = useState('');
  const { form, submit, isSubmitting, error } = useSchemaForm({
    schema: savedPackageSchema,
    defaultValues: { name: '' },
    async onSubmit(savedPackage) {
      await createPackage.mutateAsync(savedPackage);
      setIsOpen(false);
    },
  });

  function openNameSheet(parcel) {
    form.reset({ ...parcel, name: '' });
    setSummary(formatPackage(parcel));
    setIsOpen(true);
  }

  return (
    <>
      <Button
        compact
        variant="text"
        icon="bookmark"
        label={t('package.save')}
        onPress={() => packageForm.handleSubmit(openNameSheet)()}
      />
      <Sheet
        visible={isOpen}
        title={t('package.save')}
        footer={<Button label={t('common:save')} busy={isSubmitting} onPress={submit} />}
        onClose={() => setIsOpen(false)}
      >
        <AppText color="secondaryText">{summary}</AppText>
        <FormField
          form={form}
          name="name"
          label={t('package.saveName')}
          placeholder={t('package.saveNamePlaceholder')}
          onSubmitEditing={submit}
        />
        <ErrorNotice error={error} />
      </Sheet>
    </>
  );
}
