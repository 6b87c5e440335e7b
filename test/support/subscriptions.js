import { subscribeToPlus } from '../../dev/subscriptionFlow.js';

/** Resolves with a new client on Plus, and its store `purchase`. Takes `subscribeToPlus`'s options. */
export async function signUpSubscriber(server, options) {
  const client = await server.signUp();
  return { ...client, purchase: await subscribeToPlus(client, server.controls, options) };
}

export async function fetchPlanStatus(client) {
  const { plan, subscription } = (await client.get('/v1/plan')).body;
  return { plan, state: subscription?.state };
}
