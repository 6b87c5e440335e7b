import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Button from '../Button';
import ExplanationRow from '../ExplanationRow';
import Sheet from '../Sheet';

const TOPICS = [
  { name: 'liquids', icon: 'droplet' },
  { name: 'aerosols', icon: 'wind' },
  { name: 'batteries', icon: 'battery-charging' },
  { name: 'never', icon: 'slash', tone: 'danger' },
  { name: 'packing', icon: 'help-circle', tone: 'neutral' },
];

export default function HazmatGuidanceSheet({ visible, onClose }) {
  const { t } = useTranslation('hazmat', { keyPrefix: 'guidance' });
  return (
    <Sheet
      visible={visible}
      title={t('title')}
      footer={<Button label={t('close')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t('intro')}</AppText>
      {TOPICS.map(({ name, icon, tone }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`${name}.title`)}
          text={t(`${name}.text`)}
        />
      ))}
    </Sheet>
  );
}
