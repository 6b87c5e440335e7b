import { useTranslation } from 'react-i18next';
import Card from '../Card';
import ExplanationRow from '../ExplanationRow';
import SectionTitle from '../SectionTitle';

const STEP_ICONS = { address: 'map-pin', price: 'tag', print: 'printer' };

export default function HowItWorks() {
  const { t } = useTranslation('home', { keyPrefix: 'firstLabel' });
  return (
    <>
      <SectionTitle title={t('howItWorks')} />
      <Card>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ExplanationRow
            key={step}
            icon={icon}
            title={t(`${step}.title`)}
            text={t(`${step}.text`)}
          />
        ))}
      </Card>
    </>
  );
}
