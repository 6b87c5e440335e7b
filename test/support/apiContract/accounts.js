import assert from 'node:assert/strict';
import { BOSTON_RECIPIENT, SENDER } from '../../../dev/sampleShipments.js';

/** Each case receives a driver that is signed in to a new account. */
export const ACCOUNT_CASES = {
  async 'a new account is free and has no return address'({ api }) {
    const { user } = await api.getAccount();
    assert.equal(user.plan, 'free');
    assert.equal(user.default_from_address, null);
  },

  async 'a wrong password is refused with a message'({ api }) {
    const { user } = await api.getAccount();
    await assert.rejects(api.signIn({ email: user.email, password: 'wrong' }), {
      code: 'invalid_credentials',
      userMessage: 'That email and password don’t match.',
    });
  },

  async 'a call after sign-out notifies the unauthorized listener'({ api }) {
    let notificationCount = 0;
    api.onUnauthorized(() => (notificationCount += 1));
    await api.signOut();
    await assert.rejects(api.getAccount(), { status: 401 });
    assert.equal(notificationCount, 1);
  },

  async 'the return address comes back with the account'({ api }) {
    await api.setReturnAddress(SENDER);
    assert.equal((await api.getAccount()).user.default_from_address.street1, SENDER.street1);
  },

  async 'invalid input names its field'({ api }) {
    await assert.rejects(api.createRecipient({ ...BOSTON_RECIPIENT, postal_code: '' }), {
      status: 422,
      fields: { postal_code: 'Enter the ZIP Code.' },
    });
  },

  async 'a saved recipient is listed'({ api }) {
    const { recipient } = await api.createRecipient(BOSTON_RECIPIENT);
    assert.deepEqual((await api.listRecipients()).recipients, [recipient]);
  },

  async 'a correct address needs no correction'({ api }) {
    assert.deepEqual(await api.checkAddress(BOSTON_RECIPIENT), {
      outcome: 'deliverable',
      corrected_address: null,
      changed_fields: [],
    });
  },
};
