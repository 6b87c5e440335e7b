import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeSavedCard } from '../../utils/savedCard';
import ChoiceRow from '../ChoiceRow';
import ErrorNotice from '../ErrorNotice';
import LoadingState from '../LoadingState';
import SectionCard from '../SectionCard';
import CardFields from './CardFields';
import CvcField from './CvcField';

function PaymentMethods({ checkout }) {
  const { t } = useTranslation('payment');
  const { form, savedCards, methodId, chooseMethod } = checkout;
  const getChoiceProps = (id) => ({
    selected: methodId === id,
    style: styles.choice,
    onPress: () => chooseMethod(id),
  });
  return (
    <>
      {savedCards.map((card) => (
        <Fragment key={card.id}>
          <ChoiceRow {...describeSavedCard(card)} {...getChoiceProps(card.id)} />
          {methodId === card.id && card.requires_cvc && <CvcField autoFocus form={form} />}
        </Fragment>
      ))}
      {checkout.isWalletAvailable && (
        <ChoiceRow title={t('wallet')} {...getChoiceProps('wallet')} />
      )}
      <ChoiceRow title={t('newCard')} {...getChoiceProps('newCard')} />
      {methodId === 'newCard' && (
        <CardFields form={form} onStartTyping={() => chooseMethod('newCard')} />
      )}
    </>
  );
}

/** @param {{checkout: ReturnType<import('../../hooks/useCheckout').useCheckout>}} props */
export default function PaymentSection({ checkout }) {
  const { t } = useTranslation('payment');
  const { isLoading, error, refetch } = checkout.paymentMethods;
  return (
    <SectionCard icon="credit-card" title={t('title')}>
      <ErrorNotice error={error} onRetry={refetch} />
      {isLoading ? <LoadingState /> : <PaymentMethods checkout={checkout} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: 0, marginVertical: -2 },
});
