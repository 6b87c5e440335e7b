import { ITN_THRESHOLD_CENTS } from '@parcelwren/rules/customs';
import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import FormField from '../FormField';
import SectionCard from '../SectionCard';

export default function ItnCard({ form }) {
  const { t } = useTranslation('ship', { keyPrefix: 'customs' });
  return (
    <SectionCard icon="file-text" title={t('itnTitle')}>
      <FormField form={form} name="itn" label={t('itn')} autoCapitalize="characters" />
      <AppText color="secondaryText">
        {t('itnMessage', { threshold: formatCents(ITN_THRESHOLD_CENTS) })}
      </AppText>
    </SectionCard>
  );
}
