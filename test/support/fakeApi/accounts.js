import { randomUUID } from 'node:crypto';
import { accountChangesSchema, signInSchema, signUpSchema } from '@parcelwren/rules/accounts';
import { senderSchema } from '@parcelwren/rules/address';
import { createApiError, parseInput } from './errors.js';

function buildUser(email) {
  return {
    id: randomUUID(),
    email,
    plan: 'free',
    plan_expires_at: null,
    push_token: null,
    notify_delivery: true,
    notify_out_for_delivery: true,
    notify_exception: true,
    send_shipping_notice: false,
    email_confirmed: false,
    has_password: true,
    requires_current_password: true,
    default_from_address_id: null,
    default_from_address: null,
  };
}

export function createFakeAccountCalls({ accountsByToken, getAccount }) {
  const accountsByEmail = new Map();

  function createSession(account) {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  function updateUser(changes) {
    return { user: Object.assign(getAccount().user, changes) };
  }

  return {
    signUp(input) {
      const { email, password } = parseInput(signUpSchema, input);
      const records = { recipients: [], packages: [], quotes: [], purchases: [], labels: [] };
      accountsByEmail.set(email, { user: buildUser(email), password, ...records });
      return createSession(accountsByEmail.get(email));
    },

    signIn(input) {
      const { email, password } = parseInput(signInSchema, input);
      if (accountsByEmail.get(email)?.password !== password) {
        throw createApiError(401, 'invalid_credentials', 'That email and password don’t match.');
      }
      return createSession(accountsByEmail.get(email));
    },

    getAccount: () => ({ user: getAccount().user }),
    updateAccount: (input) => updateUser(parseInput(accountChangesSchema, input)),

    setReturnAddress(input) {
      const address = { id: randomUUID(), verified: false, ...parseInput(senderSchema, input) };
      return updateUser({ default_from_address_id: address.id, default_from_address: address });
    },
  };
}
