import assert from 'node:assert/strict';

export const PLAN_CASES = {
  async 'a new account has no subscription'({ api }) {
    const { plan, subscription } = await api.getPlan();
    assert.deepEqual({ plan, subscription }, { plan: 'free', subscription: null });
  },

  async 'a free account is told the discount terms'({ api }) {
    const { cap_resets_at, ...terms } = (await api.getPlan()).discount;
    assert.match(cap_resets_at, /-01T00:00:00.000Z$/);
    assert.deepEqual(terms, {
      is_active: false,
      basis_points: 500,
      monthly_cap_cents: 5000,
      used_cap_cents: 0,
    });
  },

  async 'a new account has no savings'({ api }) {
    const { recent, total_cents, months } = (await api.getPlan()).savings;
    assert.deepEqual(recent, { label_count: 0, estimated_cents: 0, saved_cents: 0 });
    assert.equal(total_cents, 0);
    assert.deepEqual(
      months.map((month) => month.saved_cents),
      [0, 0, 0, 0, 0, 0],
    );
  },

  async 'a receipt that no store issued is refused'({ api }) {
    await assert.rejects(api.sendReceipt({ store: 'apple', receipt: 'forged' }), {
      status: 422,
      code: 'invalid_receipt',
    });
  },
};
