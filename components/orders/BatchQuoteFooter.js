import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

/** Hides `children`, which show a total, while that total is out of date. */
export default function BatchQuoteFooter({ quote, children }) {
  const { t } = useTranslation('orders');
  if (quote.isFetching || quote.isPlaceholderData)
    return <Button busy label={t('batch.updating')} />;
  return quote.isError ? <ErrorNotice error={quote.error} onRetry={quote.refetch} /> : children;
}
