import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { createApiError, findById } from './errors.js';

const CLAIM_CODE = 'fake-claim-code';

function buildOrder(buyerAddress, index) {
  return {
    id: `order-${index + 1}`,
    external_order_id: `14-11872-3000${index + 1}`,
    status: 'awaiting',
    store_username: 'alder_goods',
    buyer_address: buyerAddress,
    items: [
      {
        line_item_id: '1',
        title: 'Cotton T-shirt',
        variation: '',
        sku: '',
        quantity: 1,
        value_cents: 1800,
      },
    ],
    customs_items: [],
    remembered_package: null,
    remembered_hazmat_category: null,
    requested_service: null,
    ships_via_hub: false,
    ordered_at: '2040-01-10T12:00:00.000Z',
    ship_by_at: '2040-01-12T12:00:00.000Z',
    label_id: null,
    tracking_upload_status: null,
    stale_tracking_numbers: [],
  };
}

/** Consent is granted at once: the consent URL is the return link itself. */
export function createFakeOrderCalls({ getAccount }) {
  function getRecords() {
    const account = getAccount();
    account.marketplace ??= { claimCode: null, stores: [], orders: [] };
    return account.marketplace;
  }

  return {
    listStores: () => ({ stores: getRecords().stores, ebay_configured: true }),

    beginStoreConnection() {
      getRecords().claimCode = CLAIM_CODE;
      return { url: `parcelwren://stores/connected?code=${CLAIM_CODE}` };
    },

    claimStore(code) {
      if (code !== getRecords().claimCode) throw createApiError(404, 'not_found');
      const store = {
        id: 'store-1',
        username: 'alder_goods',
        status: 'active',
        last_synced_at: null,
        has_sync_failed: false,
      };
      Object.assign(getRecords(), { claimCode: null, stores: [store] });
      return { store };
    },

    disconnectStore() {
      Object.assign(getRecords(), { stores: [], orders: [] });
    },

    syncOrders() {
      const records = getRecords();
      if (records.stores.length > 0)
        records.orders = [BOSTON_RECIPIENT, AUSTIN_RECIPIENT].map(buildOrder);
    },

    listOrders({ status }) {
      const { orders } = getRecords();
      return {
        orders: orders.filter((order) => order.status === status),
        awaiting_count: orders.length,
        next_cursor: null,
      };
    },

    getOrder: (id) => ({ order: findById(getRecords().orders, id) }),
  };
}
