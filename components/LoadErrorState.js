import { useTranslation } from 'react-i18next';
import { describeError } from '../locales';
import Button from './Button';
import EmptyState from './EmptyState';

/** Explains a failed load. A 404 offers no retry, because a retry would fail the same way. */
export default function LoadErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const message = describeError(error);

  if (error.status === 404) {
    return <EmptyState icon="search" tone="neutral" title={t('notFound')} message={message} />;
  }
  return (
    <EmptyState icon="alert-circle" tone="danger" title={t('errors.title')} message={message}>
      <Button
        compact
        variant="tinted"
        icon="refresh-cw"
        label={t('retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
