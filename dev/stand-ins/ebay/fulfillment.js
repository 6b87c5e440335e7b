import { addDays } from '@parcelwren/rules/time';
import express from 'express';
import { sendApiError, sendApiFault } from './errors.js';

const DEFAULT_LIMIT = 50;
const MAX_LIMIT = 200;
const MAX_ORDER_ID_COUNT = 50;
const DEFAULT_AGE_DAYS = 90;
const STATUS_FILTER = /^orderfulfillmentstatus:\{((?:NOT_STARTED|FULFILLED)\|IN_PROGRESS)\}$/;
const DATE_FILTER = /^(creationdate|lastmodifieddate):\[(.+Z)\.\.\]$/;
const DATE_FIELDS = { creationdate: 'creationDate', lastmodifieddate: 'lastModifiedDate' };

function sendBadRequest(response, errorId, message) {
  sendApiError(response, { status: 400, errorId, message });
}

/** Returns a predicate on orders, or null for a filter that eBay refuses. */
function parseFilter(filter, now) {
  if (!filter) return (order) => new Date(order.creationDate) >= addDays(now, -DEFAULT_AGE_DAYS);
  const statuses = filter.match(STATUS_FILTER)?.[1].split('|');
  if (statuses) return (order) => statuses.includes(order.orderFulfillmentStatus);
  const [, name, since] = filter.match(DATE_FILTER) ?? [];
  if (!(new Date(since) <= now)) return null;
  return (order) => new Date(order[DATE_FIELDS[name]]) >= new Date(since);
}

function findFulfillmentError(order, { lineItems, trackingNumber, shippingCarrierCode } = {}) {
  const isOrderLine = ({ lineItemId }) =>
    order.lineItems.some((line) => line.lineItemId === lineItemId);
  if (!lineItems?.length || !lineItems.every(isOrderLine)) {
    return { status: 400, errorId: 32200, message: 'Invalid line item id' };
  }
  if (!/^[A-Za-z0-9]+$/.test(trackingNumber ?? '') || !shippingCarrierCode) {
    return { status: 400, errorId: 32300, message: 'Invalid shipment tracking number or carrier' };
  }
  return null;
}

/** The Fulfillment API. It records a repeated upload twice, so that tests can detect one. */
export function createFulfillmentRouter({ clock, faults, marketplace, url }) {
  function listOrders({ query, seller, originalUrl }, response) {
    const orderIds = query.orderIds?.split(',');
    const limit = Number(query.limit ?? DEFAULT_LIMIT);
    const offset = Number(query.offset ?? 0);
    const matchesQuery = orderIds
      ? (order) => orderIds.includes(order.orderId)
      : parseFilter(query.filter, clock.now());
    if (!matchesQuery || /[[\]{}|]/.test(originalUrl)) {
      return sendBadRequest(response, 30700, 'Invalid filter');
    }
    if (!(limit >= 1 && limit <= MAX_LIMIT))
      return sendBadRequest(response, 31100, 'Invalid limit');
    if (!(offset >= 0)) return sendBadRequest(response, 31000, 'Invalid offset');
    if (orderIds?.length > MAX_ORDER_ID_COUNT) {
      return sendBadRequest(response, 30900, 'Exceeded maximum number of order IDs');
    }
    const orders = seller.orders.filter(matchesQuery);
    const buildPageUrl = (pageOffset) =>
      `${url}/order?${new URLSearchParams({ ...query, offset: pageOffset })}`;
    return response.json({
      href: buildPageUrl(offset),
      total: orders.length,
      limit,
      offset,
      next: offset + limit < orders.length ? buildPageUrl(offset + limit) : undefined,
      orders: orders.slice(offset, offset + limit),
    });
  }

  function listFulfillments({ order }, response) {
    const fulfillments = marketplace.listFulfillments(order.orderId);
    response.json({ total: fulfillments.length, fulfillments });
  }

  function createFulfillment({ order, body, path }, response) {
    const error = findFulfillmentError(order, body);
    if (error) return sendApiError(response, error);
    marketplace.addFulfillment(order.orderId, body);
    return response.status(201).location(`${url}${path}/${body.trackingNumber}`).json({});
  }

  const interceptFaults = (operation) => faults.intercept('ebay', operation, sendApiFault);
  const router = express.Router().use(express.json());
  router.param('orderId', (request, response, next, orderId) => {
    request.order = request.seller.orders.find((order) => order.orderId === orderId);
    return request.order ? next() : sendBadRequest(response, 32100, 'Invalid order ID');
  });
  router.get('/order', interceptFaults('orders'), listOrders);
  router
    .route('/order/:orderId/shipping_fulfillment')
    .get(interceptFaults('fulfillments'), listFulfillments)
    .post(interceptFaults('tracking'), createFulfillment);
  return router;
}
