import { isLookup } from '@parcelwren/rules/labelSearch';
import { useTranslation } from 'react-i18next';
import { useStartLabel } from '../../hooks/useStartLabel';
import { useIsOnline } from '../../stores/connection';
import Button from '../Button';
import EmptyState from '../EmptyState';

export default function EmptyLabelList({ search, filters, onSearchArchive }) {
  const { t } = useTranslation('labels', { keyPrefix: 'empty' });
  const { startLabel } = useStartLabel();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (isLookup(search)) {
    return (
      <EmptyState
        icon="hash"
        tone="neutral"
        title={t('lookupTitle')}
        message={t('lookupMessage')}
      />
    );
  }
  if (search.terms.length > 0 || filters.tag !== '') {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('searchTitle')}
        message={t('searchMessage')}
      >
        {!filters.archived && (
          <Button
            compact
            variant="tinted"
            icon="archive"
            label={t('searchArchive')}
            onPress={onSearchArchive}
          />
        )}
      </EmptyState>
    );
  }
  if (filters.archived) {
    return (
      <EmptyState
        icon="archive"
        tone="neutral"
        title={t('archiveTitle')}
        message={t('archiveMessage')}
      />
    );
  }
  return (
    <EmptyState icon="file-text" title={t('firstTitle')} message={t('firstMessage')}>
      <Button icon="plus" label={t('newLabel')} onPress={() => startLabel()} />
    </EmptyState>
  );
}
