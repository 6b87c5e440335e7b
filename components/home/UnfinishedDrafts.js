import { formatAddressee } from '@parcelwren/rules/addressText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useDraftCleanup } from '../../hooks/purchases';
import { useStartLabel } from '../../hooks/useStartLabel';
import { removeDraft, useDraftsStore } from '../../stores/drafts';
import DeleteButton from '../DeleteButton';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionTitle from '../SectionTitle';

function DraftRow({ draft }) {
  const { t } = useTranslation('home');
  const { resumeDraft } = useStartLabel();
  useDraftCleanup(draft);
  const name = formatAddressee(draft.addresses.to) || t('drafts.untitled');
  return (
    <View style={styles.row}>
      <ListRow
        icon="edit-3"
        tone="warning"
        title={name}
        subtitle={t('drafts.stoppedAt', { step: t(`ship:steps.${draft.lastStep}`) })}
        trailing={null}
        style={styles.main}
        onPress={() => resumeDraft(draft)}
      />
      <DeleteButton
        label={t('drafts.discard', { name })}
        title={t('drafts.discardTitle')}
        message={t('drafts.discardMessage')}
        confirmLabel={t('common:discard.confirm')}
        onDelete={() => removeDraft(draft.id)}
      />
    </View>
  );
}

export default function UnfinishedDrafts() {
  const { t } = useTranslation('home');
  const drafts = useDraftsStore((state) => state.drafts).filter((draft) => draft.isEdited);
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('drafts.title')} />
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  main: { flex: 1 },
});
