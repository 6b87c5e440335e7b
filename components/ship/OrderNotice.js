import { useTranslation } from 'react-i18next';
import Notice from '../Notice';

export default function OrderNotice({ draft }) {
  const { t } = useTranslation('ship');
  if (!draft.orderSummary) return null;
  return (
    <Notice tone="accent" icon="shopping-bag" title={t('order')} message={draft.orderSummary} />
  );
}
