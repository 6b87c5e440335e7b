import { PLANS } from '@parcelwren/rules/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../Notice';

/** Renders nothing unless Plus would ship more of the orders at once. */
export default function BatchLimitNotice({ orderCount, maxBatchSize }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const plusBatchSize = PLANS.plus.maxBatchSize;
  if (orderCount <= maxBatchSize || maxBatchSize >= plusBatchSize) return null;
  return (
    <Notice
      tone="accent"
      icon="star"
      message={t('selection.limit', { maxBatchSize, plusBatchSize })}
      action={{ label: t('selection.seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  );
}
