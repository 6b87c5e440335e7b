import { useTranslation } from 'react-i18next';
import { describeError } from '../locales';
import Notice from './Notice';

/** Renders nothing while `error` is null. */
export default function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('retry'), onPress: () => onRetry() };
  return <Notice tone="danger" message={describeError(error)} action={action} />;
}
