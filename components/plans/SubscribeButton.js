import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';

/** The Subscribe button, or the reason why Plus cannot be bought now. */
export default function SubscribeButton({ offer, actions }) {
  const { t } = useTranslation('plans');
  const isOnline = useIsOnline();
  const product = offer.selectedProduct;

  if (!offer.isAvailable)
    return <Notice tone="neutral" message={t('errors.billing_unavailable')} />;
  if (!isOnline) return <Notice tone="neutral" icon="wifi-off" message={t('offline')} />;
  if (offer.hasFailed) {
    const action = { label: t('common:retry'), onPress: () => offer.refetch() };
    return <Notice tone="danger" message={t('products.failed')} action={action} />;
  }
  if (!product) return <Button busy label={t('products.loading')} />;
  return (
    <>
      <Button
        label={t(`products.${product.period}.subscribe`, { price: product.displayPrice })}
        busy={actions.pendingAction === 'buy'}
        disabled={actions.pendingAction !== null}
        onPress={() => actions.buyProduct(product.id)}
      />
      <AppText variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
        {t(`products.${product.period}.renewal`)}
      </AppText>
    </>
  );
}
