import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../stores/connection';
import EmptyState from './EmptyState';
import LoadErrorState from './LoadErrorState';
import LoadingState from './LoadingState';

/** Renders `children(data)` once a query has data, and its offline, error or loading state before. */
export default function QueryView({ query, loadingTitle, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('connection.unavailableTitle')}
        message={t('connection.unavailableHint')}
      />
    );
  }
  if (query.isError) return <LoadErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState title={loadingTitle} />;
}
