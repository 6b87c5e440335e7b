import { requireSuccess } from '../../dev/apiClient.js';
import { buyLabel } from '../../dev/purchaseFlow.js';

/** Buys a label on a new account and returns it with the calls that tracking tests make on it. */
export async function createTrackedLabel(server) {
  const client = await server.signUp();
  const label = await buyLabel(client);
  const labelPath = `/v1/labels/${label.id}`;

  return {
    client,
    label,
    fetchLabel: async () => requireSuccess(await client.get(labelPath)).label,
    requestRefund: async () => requireSuccess(await client.post(`${labelPath}/refund`)),
    /** Records a scan at the USPS stand-in, which sends its webhook unless `options` forbid it. */
    async recordScan(status, options) {
      const scan = { tracking_number: label.tracking_number, status, ...options };
      requireSuccess(await server.controls.post('/tracking', scan));
    },
    /** Runs the queued jobs and returns the emails that link to this label. */
    async collectMail() {
      await server.runJobs();
      return server.standIns.mail.messages.filter((message) => message.text.includes(label.id));
    },
  };
}
