import { NotFoundError } from '../../http/errors.js';

export function listPaymentMethods({ gateways }, user) {
  return gateways.payments.listCards(user.payment_customer_id);
}

export async function deletePaymentMethod(context, user, cardId) {
  // The switch deletes any card by id, whoever owns it.
  const cards = await listPaymentMethods(context, user);
  if (!cards.some((card) => card.id === cardId)) {
    throw new NotFoundError('We couldn’t find that card.');
  }
  await context.gateways.payments.deleteCard(cardId);
}

export function deletePaymentCustomer({ gateways }, { customerId }) {
  return gateways.payments.deleteCustomer(customerId);
}
