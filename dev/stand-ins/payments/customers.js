import { randomUUID } from 'node:crypto';
import { addMinutes } from '@parcelwren/rules/time';
import cardValidator from 'card-validator';
import findKey from 'lodash/findKey.js';
import isEqual from 'lodash/isEqual.js';
import { TEST_CARDS } from '../../testCards.js';
import { requireRecord, SwitchError } from './errors.js';

const TOKEN_LIFETIME_MINUTES = 15;

const CARD_NETWORKS = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  'american-express': 'AmericanExpress',
  discover: 'Discover',
};

/** Reduces a card to what is stored, so a real number typed by mistake never reaches the disk. */
export function describeCard({ card_number, card_exp_month, card_exp_year }) {
  const number = card_number.replace(/\D/g, '');
  return {
    behavior: findKey(TEST_CARDS, { number }) ?? 'succeeds',
    network: CARD_NETWORKS[cardValidator.number(number).card.type] ?? null,
    last4: number.slice(-4),
    expiryMonth: card_exp_month,
    expiryYear: card_exp_year,
  };
}

/** The switch's customers and their saved cards. */
export function createCustomers({ state, clock }) {
  // Each value maps payment method ids to cards.
  const cardsByCustomer = (state.cardsByCustomer ??= new Map());
  const tokens = (state.tokens ??= new Map());

  function issueToken(methodId) {
    const token = `token_${randomUUID()}`;
    tokens.set(token, { methodId, expiresAt: addMinutes(clock.now(), TOKEN_LIFETIME_MINUTES) });
    return token;
  }

  return {
    addCustomer(customerId) {
      if (!cardsByCustomer.has(customerId)) cardsByCustomer.set(customerId, new Map());
    },

    deleteCustomer(customerId) {
      requireRecord(cardsByCustomer, customerId, 'Customer');
      cardsByCustomer.delete(customerId);
      return {
        customer_id: customerId,
        customer_deleted: true,
        address_deleted: true,
        payment_methods_deleted: true,
      };
    },

    saveCard(customerId, card) {
      const cards = cardsByCustomer.get(customerId);
      if (cards && ![...cards.values()].some((savedCard) => isEqual(savedCard, card))) {
        cards.set(`pm_${randomUUID().replaceAll('-', '')}`, card);
      }
    },

    getCardByToken(customerId, paymentToken) {
      const token = tokens.get(paymentToken);
      const card = cardsByCustomer.get(customerId)?.get(token?.methodId);
      if (!card || token.expiresAt <= clock.now()) {
        throw new SwitchError('IR_29', 'Token is invalid or expired');
      }
      return card;
    },

    listCards(customerId) {
      const cards = requireRecord(cardsByCustomer, customerId, 'Customer');
      return {
        customer_payment_methods: [...cards].map(([methodId, card]) => ({
          payment_method_id: methodId,
          payment_token: issueToken(methodId),
          customer_id: customerId,
          payment_method: 'card',
          requires_cvv: true,
          default_payment_method_set: false,
          card: {
            scheme: card.network,
            card_network: card.network,
            last4_digits: card.last4,
            expiry_month: card.expiryMonth,
            expiry_year: card.expiryYear,
            saved_to_locker: true,
          },
        })),
      };
    },

    // Like the real switch, this checks no owner.
    deleteCard(methodId) {
      const cards = [...cardsByCustomer.values()].find((candidate) => candidate.has(methodId));
      if (!cards) throw new SwitchError('HE_02', 'Payment method does not exist in our records');
      cards.delete(methodId);
      return { payment_method_id: methodId, deleted: true };
    },
  };
}
