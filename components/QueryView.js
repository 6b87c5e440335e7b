import { useTranslation } from 'react-i18next';
import { describeError } from '../locales';
import { useIsOnline } from '../stores/connection';
import Button from './Button';
import EmptyState from './EmptyState';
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
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('errors.title')}
        message={describeError(query.error)}
      >
        <Button
          compact
          variant="tinted"
          icon="refresh-cw"
          label={t('retry')}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return <LoadingState title={loadingTitle} />;
}
