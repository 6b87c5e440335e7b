import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import Button from '../Button';
import SectionCard from '../SectionCard';
import TagBadges from './TagBadges';
import TagsSheet from './TagsSheet';

export default function TagsCard({ label }) {
  const { t } = useTranslation('labels');
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <Button
      compact
      variant="text"
      label={t('tags.edit')}
      disabled={!isOnline}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <SectionCard icon="tag" title={t('tags.title')} action={editButton}>
      {label.tags.length > 0 ? (
        <TagBadges tags={label.tags} />
      ) : (
        <AppText color="secondaryText">{t('tags.none')}</AppText>
      )}
      <TagsSheet label={label} visible={isEditing} onClose={() => setIsEditing(false)} />
    </SectionCard>
  );
}
