import assert from 'node:assert/strict';

async function fetchClaimCode(api) {
  let url = `${(await api.beginStoreConnection()).url}&consent=accept`;
  while (url.startsWith('http')) {
    url = (await fetch(url, { redirect: 'manual' })).headers.get('Location');
  }
  return new URL(url).searchParams.get('code');
}

export async function connectStoreThrough(api) {
  return (await api.claimStore(await fetchClaimCode(api))).store;
}

export const ORDER_CASES = {
  async 'a new account has no stores'({ api }) {
    assert.deepEqual(await api.listStores(), { stores: [], ebay_configured: true });
  },

  async 'a claim code works once'({ api }) {
    const code = await fetchClaimCode(api);
    assert.equal((await api.claimStore(code)).store.status, 'active');
    await assert.rejects(api.claimStore(code), { status: 404 });
  },

  async 'a synced store has two orders awaiting shipment'({ api }) {
    await connectStoreThrough(api);
    await api.syncOrders();
    const { orders, ...paging } = await api.listOrders({ status: 'awaiting', cursor: null });
    assert.deepEqual(paging, { awaiting_count: 2, next_cursor: null });
    assert.deepEqual(await api.getOrder(orders[1].id), { order: orders[1] });
  },

  async 'a disconnected store is not listed'({ api }) {
    await api.disconnectStore((await connectStoreThrough(api)).id);
    assert.deepEqual((await api.listStores()).stores, []);
  },
};
