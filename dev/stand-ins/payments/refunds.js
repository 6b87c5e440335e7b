import sumBy from 'lodash/sumBy.js';
import { requireRecord, SwitchError } from './errors.js';
import { parseBody, refundSchema } from './schemas.js';

/** The switch's refunds, stored in their wire format. */
export function createRefunds({ state, payments }) {
  const refunds = (state.refunds ??= new Map());

  function sumRefundedAmount(paymentId) {
    const paidRefunds = [...refunds.values()].filter(
      (refund) => refund.payment_id === paymentId && refund.status === 'succeeded',
    );
    return sumBy(paidRefunds, 'amount');
  }

  return {
    sumRefundedAmount,
    readRefund: (refundId) => requireRecord(refunds, refundId, 'Refund'),

    /** @param {'succeeded' | 'failed'} status The processor's result. */
    createRefund(body, status) {
      const input = parseBody(refundSchema, body);
      const payment = payments.getPayment(input.payment_id);
      if (refunds.has(input.refund_id)) {
        throw new SwitchError('HE_01', 'A refund with this refund_id already exists');
      }
      if (payment.amountReceived === 0) {
        throw new SwitchError('IR_14', `You cannot refund a payment with status ${payment.status}`);
      }
      const amount = input.amount ?? payment.amountReceived;
      if (sumRefundedAmount(payment.id) + amount > payment.amountReceived) {
        throw new SwitchError('IR_13', 'The refund amount exceeds the amount captured');
      }
      const refund = {
        ...input,
        amount,
        status,
        currency: 'USD',
        connector: 'stand_in',
        error_message: status === 'failed' ? 'The card account is closed.' : null,
      };
      refunds.set(refund.refund_id, refund);
      return refund;
    },
  };
}
