import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useDeletePaymentMethod, usePaymentMethods } from '../../hooks/paymentMethods';
import { describeSavedCard } from '../../utils/savedCard';

function SavedCardRow({ card }) {
  const { t } = useTranslation('account');
  const deleteCard = useDeletePaymentMethod();
  const { title, subtitle } = describeSavedCard(card);
  const removeButton = (
    <DeleteButton
      label={t('cards.remove', { name: title })}
      title={t('cards.removeTitle', { name: title })}
      message={t('cards.removeMessage')}
      confirmLabel={t('common:remove')}
      onDelete={() => deleteCard.mutateAsync(card.id)}
    />
  );
  return <ListRow icon="credit-card" title={title} subtitle={subtitle} trailing={removeButton} />;
}

function SavedCards({ cards }) {
  const { t } = useTranslation('account');
  if (cards.length === 0)
    return (
      <EmptyState icon="credit-card" title={t('cards.emptyTitle')} message={t('cards.hint')} />
    );
  return (
    <>
      <RowGroup>
        {cards.map((card) => (
          <SavedCardRow key={card.id} card={card} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('cards.hint')}
      </AppText>
    </>
  );
}

export default function PaymentMethodsScreen() {
  const { t } = useTranslation('account');
  const paymentMethods = usePaymentMethods();
  return (
    <Screen title={t('cards.title')}>
      <QueryView query={paymentMethods}>
        {(data) => <SavedCards cards={data.payment_methods} />}
      </QueryView>
    </Screen>
  );
}
