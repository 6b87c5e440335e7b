import { useTranslation } from 'react-i18next';
import { describeError } from '../../locales';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import AddressComparison from './AddressComparison';

function Finding({ check }) {
  const { t } = useTranslation('address');
  if (check.outcome === 'deliverable')
    return <AppText color="secondaryText">{t('review.deliverable')}</AppText>;
  if (check.error)
    return (
      <Notice tone="warning" title={t('review.failed')} message={describeError(check.error)} />
    );
  return <Notice tone="warning" message={t(`review.${check.outcome}`)} />;
}

/** @param {{review: ReturnType<import('../../hooks/useAddressReview').useAddressReview>}} props */
export default function AddressReviewSheet({ review }) {
  const { t } = useTranslation('address');
  if (!review.prompt) return null;
  const { role, address, check, chooseAddress, onHidden } = review.prompt;
  const corrected = check.corrected_address;
  const isDeliverable = check.outcome === 'deliverable';

  const footer = (
    <>
      {!isDeliverable && <Button label={t('review.edit')} onPress={() => chooseAddress(null)} />}
      {corrected && (
        <Button
          variant={isDeliverable ? 'primary' : 'secondary'}
          label={t('review.accept')}
          onPress={() => chooseAddress(corrected)}
        />
      )}
      <Button variant="secondary" label={t('review.keep')} onPress={() => chooseAddress(address)} />
    </>
  );
  return (
    <Sheet
      visible={review.isOpen}
      title={t('review.title', { context: role })}
      footer={footer}
      onClose={() => chooseAddress(null)}
      onHidden={onHidden}
    >
      <Finding check={check} />
      {corrected && (
        <AddressComparison caption={t('review.suggested')} address={corrected} original={address} />
      )}
      <AddressComparison caption={t('review.original')} address={address} />
    </Sheet>
  );
}
