import { requireSuccess } from '../../dev/apiClient.js';
import { buyLabel } from '../../dev/purchaseFlow.js';

export async function patchLabel(client, label, changes) {
  return requireSuccess(await client.patch(`/v1/labels/${label.id}`, changes)).label;
}

export async function buyTaggedLabel(client, to, tags) {
  return patchLabel(client, await buyLabel(client, { to }), { tags });
}

/** Resolves with a label in status `failed`. `controls` is the stand-ins' control client. */
export async function buyRefusedLabel(client, controls) {
  await controls.post('/faults', { service: 'usps', operation: 'label', mode: 'reject', times: 1 });
  return buyLabel(client);
}
