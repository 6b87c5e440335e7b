import { startPaidCheckout } from './purchases.js';

/** Completes `startPaidCheckout`, and adds the calls that a refund test makes on its first label. */
export async function buyRefundableLabel(server, options) {
  const checkout = await startPaidCheckout(server, options);
  const [label] = (await checkout.completePurchase()).labels;
  const path = `/v1/labels/${label.id}`;
  const { client } = checkout;
  return {
    ...checkout,
    label,
    requestRefund: () => client.post(`${path}/refund`),
    readLabel: async () => (await client.get(path)).body.label,
    getRefundedCents: () => checkout.getSwitchPayment().amount_refunded,
    scanLabel: (scan) =>
      server.standIns.usps.recordScan({
        tracking_number: label.tracking_number,
        status: 'in_transit',
        ...scan,
      }),
  };
}
