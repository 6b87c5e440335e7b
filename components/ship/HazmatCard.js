import { HAZMAT_CATEGORIES, HAZMAT_TRANSPORT } from '@parcelwren/rules/hazmat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Button from '../Button';
import ChoiceTile from '../ChoiceTile';
import Columns from '../Columns';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';
import SectionCard from '../SectionCard';
import HazmatGuidanceSheet from './HazmatGuidanceSheet';

export default function HazmatCard({ category, isMailable, onChange }) {
  const { t } = useTranslation('hazmat');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openPicker = () => setOpenSheet('picker');

  const options = HAZMAT_CATEGORIES.map((value) => ({
    value,
    title: t(`categories.${value}.title`),
    subtitle: t(`categories.${value}.examples`),
  }));
  const transport = HAZMAT_TRANSPORT[category];
  const isBarredByDestination = !isMailable && transport !== 'prohibited';

  return (
    <SectionCard icon="alert-triangle" title={t('title')}>
      <AppText>{t('question')}</AppText>
      <Columns role="radiogroup" minWidth={60}>
        <ChoiceTile label={t('no')} selected={!category} onPress={() => onChange(null)} />
        <ChoiceTile label={t('yes')} selected={Boolean(category)} onPress={openPicker} />
      </Columns>
      {category && (
        <ListRow
          icon={isMailable ? 'truck' : 'slash'}
          tone={isMailable ? 'warning' : 'danger'}
          title={t(`categories.${category}.title`)}
          subtitle={t(`transport.${isBarredByDestination ? 'domesticOnly' : transport}`)}
          onPress={openPicker}
        />
      )}
      <Button
        compact
        variant="text"
        icon="help-circle"
        label={t('guidanceLink')}
        onPress={() => setOpenSheet('guidance')}
      />
      <HazmatGuidanceSheet visible={openSheet === 'guidance'} onClose={closeSheet} />
      <OptionSheet
        visible={openSheet === 'picker'}
        title={t('pickerTitle')}
        options={options}
        value={category}
        onChange={onChange}
        onClose={closeSheet}
      />
    </SectionCard>
  );
}
