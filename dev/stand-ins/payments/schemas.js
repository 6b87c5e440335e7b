import cardValidator from 'card-validator';
import get from 'lodash/get.js';
import { z } from 'zod';
import { SwitchError } from './errors.js';

const id = z.string().regex(/^[\w-]{1,64}$/);
const amount = z.int().positive();
const cvc = z.string().regex(/^\d{3,4}$/);
const captureMethod = z.enum(['manual', 'automatic']);

export const createSchema = z.strictObject({
  payment_id: id,
  amount,
  currency: z.literal('USD'),
  capture_method: captureMethod.default('automatic'),
  confirm: z.literal(false).optional(),
  customer: z.strictObject({ id }),
  authentication_type: z.enum(['three_ds', 'no_three_ds']),
  return_url: z.url({ protocol: /^https?$/ }),
  profile_id: id.optional(),
});

const confirmFields = {
  client_secret: z.string(),
  capture_method: captureMethod.optional(),
  browser_info: z.looseObject({}).optional(),
};

const newCardSchema = z.strictObject({
  ...confirmFields,
  payment_method: z.literal('card'),
  payment_method_type: z.enum(['credit', 'debit']).optional(),
  payment_method_data: z.strictObject({
    card: z.strictObject({
      card_number: z
        .string()
        .refine((number) => cardValidator.number(number).isValid, 'invalid card number'),
      card_exp_month: z.string().regex(/^(0?[1-9]|1[0-2])$/),
      card_exp_year: z.string().regex(/^(20)?\d{2}$/),
      card_holder_name: z.string(),
      card_cvc: cvc,
    }),
  }),
  setup_future_usage: z.enum(['on_session', 'off_session']).optional(),
  customer_acceptance: z
    .strictObject({
      acceptance_type: z.enum(['online', 'offline']),
      accepted_at: z.iso.datetime().optional(),
      online: z
        .strictObject({ user_agent: z.string(), ip_address: z.string().optional() })
        .optional(),
    })
    .optional(),
});

const savedCardSchema = z.strictObject({
  ...confirmFields,
  payment_method: z.literal('card'),
  payment_token: z.string(),
  payment_method_data: z.strictObject({
    card_token: z.strictObject({ card_cvc: cvc, card_holder_name: z.string().optional() }),
  }),
});

const applePaySchema = z.strictObject({
  ...confirmFields,
  payment_method: z.literal('wallet'),
  payment_method_type: z.literal('apple_pay'),
  payment_method_data: z.strictObject({
    wallet: z.strictObject({
      apple_pay: z.strictObject({
        payment_data: z.base64().min(1),
        payment_method: z.strictObject({
          display_name: z.string(),
          network: z.string(),
          type: z.string(),
        }),
        transaction_identifier: z.string(),
      }),
    }),
  }),
});

export function selectConfirmSchema(body) {
  if (body.payment_method === 'wallet') return applePaySchema;
  return body.payment_token ? savedCardSchema : newCardSchema;
}

export const captureSchema = z.strictObject({ amount_to_capture: amount.optional() });

export const cancelSchema = z.strictObject({ cancellation_reason: z.string().optional() });

export const refundSchema = z.strictObject({
  payment_id: id,
  refund_id: id,
  amount: amount.optional(),
  reason: z.enum(['duplicate', 'fraudulent', 'requested_by_customer']).optional(),
});

export function parseBody(schema, body) {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  if (path.length > 0 && get(body, path) === undefined) {
    throw new SwitchError('IR_04', `Missing required param: ${path.join('.')}`);
  }
  throw new SwitchError('IR_06', `Json deserialize error: ${path.join('.')} ${message}`);
}
