import { findHazmatErrors } from '@parcelwren/rules/shipment';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SectionCard from '../../components/SectionCard';
import HazmatCard from '../../components/ship/HazmatCard';
import OrderNotice from '../../components/ship/OrderNotice';
import PackageFields from '../../components/ship/PackageFields';
import SavePackageButton from '../../components/ship/SavePackageButton';
import StepScreen from '../../components/ship/StepScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { translateMessage } from '../../locales';
import { updateDraft } from '../../stores/drafts';
import { listSteps } from '../../utils/draft';
import { packageFormSchema } from '../../utils/packageForm';

export default function PackageScreen({ draft, navigation }) {
  const { t } = useTranslation('ship');
  const needsCustoms = listSteps(draft).includes('Customs');
  const { form, submit } = useDraftForm({
    draft,
    section: 'package',
    schema: packageFormSchema,
    onSubmit: () => navigation.navigate(needsCustoms ? 'Customs' : 'Rates'),
  });
  const hazmatErrors = findHazmatErrors(
    { hazmat_category: draft.hazmatCategory, package_type: draft.package.package_type },
    { needsCustoms },
  );
  const [hazmatError] = Object.values(hazmatErrors);

  const footer = (
    <>
      {hazmatError && <Notice tone="danger" message={translateMessage(hazmatError)} />}
      <Button label={t('common:continue')} disabled={Boolean(hazmatError)} onPress={submit} />
    </>
  );
  return (
    <StepScreen draft={draft} footer={footer}>
      <OrderNotice draft={draft} />
      <SectionCard icon="package" title={t('package.title')}>
        <PackageFields form={form} />
        <SavePackageButton packageForm={form} />
      </SectionCard>
      <HazmatCard
        category={draft.hazmatCategory}
        isMailable={!hazmatErrors.hazmat_category}
        onChange={(hazmatCategory) => updateDraft(draft.id, { hazmatCategory })}
      />
    </StepScreen>
  );
}
