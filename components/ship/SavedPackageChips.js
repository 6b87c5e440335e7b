import isEqual from 'lodash/isEqual';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSavedPackages } from '../../hooks/packages';
import { buildPackageValues } from '../../utils/packageForm';
import Chip from '../Chip';
import ChipStrip from '../ChipStrip';

export default function SavedPackageChips({ form }) {
  const { t } = useTranslation('ship');
  const savedPackages = useSavedPackages().data?.packages ?? [];
  const currentValues = useWatch({ control: form.control });
  if (savedPackages.length === 0) return null;

  return (
    <ChipStrip caption={t('package.saved')}>
      {savedPackages.map((savedPackage) => {
        const values = buildPackageValues(savedPackage);
        return (
          <Chip
            key={savedPackage.id}
            role="radio"
            icon="bookmark"
            label={savedPackage.name}
            selected={isEqual(values, currentValues)}
            onPress={() =>
              Object.entries(values).forEach(([name, value]) => form.setValue(name, value))
            }
          />
        );
      })}
    </ChipStrip>
  );
}
