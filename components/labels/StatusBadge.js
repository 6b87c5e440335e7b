import { useTranslation } from 'react-i18next';
import { STATUS_STYLES } from '../../constants/statusStyles';
import Badge from '../Badge';

export default function StatusBadge({ status }) {
  const { t } = useTranslation('labels');
  return <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
