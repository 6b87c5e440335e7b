import { Router } from 'express';
import { z } from 'zod';
import { createAppStore } from './appStore.js';
import { createDeviceRouter } from './deviceRoutes.js';
import { createGooglePlay } from './googlePlay.js';
import { createSubscription, EVENTS } from './subscriptions.js';

const purchaseSchema = z.object({
  user_id: z.guid(),
  days: z.coerce.number().default(30),
  store: z.enum(['apple', 'google']).default('apple'),
  environment: z.enum(['production', 'sandbox']).default('production'),
  product_id: z.string().default('plus_monthly'),
  // Another user's id puts the purchase on that user's phone.
  store_account_id: z.guid().optional(),
});

const outcomeSchema = z.object({ user_id: z.guid(), outcome: z.enum(['cancelled', 'pending']) });

/** The App Store and Google Play. Subscriptions change only through `applyEvent` and the clock. */
export function createStoreBillingStandIn({ clock, faults, state, url, apiUrl }) {
  state.subscriptions ??= [];
  state.nextOutcomes ??= new Map();
  const appStore = createAppStore({ clock, state, apiUrl });
  const googlePlay = createGooglePlay({ clock, faults, state, url: `${url}/google` });

  function addSubscription(properties) {
    const subscription = createSubscription(properties, clock.now());
    state.subscriptions.push(subscription);
    return subscription;
  }

  function findSubscription(userId) {
    return state.subscriptions.findLast((subscription) => subscription.userId === userId);
  }

  /** Returns the body of POST /v1/subscription. */
  async function presentPurchase(subscription) {
    const { store, id } = subscription;
    return { store, receipt: store === 'apple' ? await appStore.signReceipt(subscription) : id };
  }

  function createPurchase(input) {
    const subscription = addSubscription({
      store: input.store,
      storeAccountId: input.store_account_id ?? input.user_id,
      userId: input.user_id,
      productId: input.product_id,
      periodDays: input.days,
      isTest: input.environment === 'sandbox',
    });
    return presentPurchase(subscription);
  }

  /** Apple notifies our server. Google does not: our server's next read finds the change. */
  async function applyEvent({ user_id, event, notification }) {
    const subscription = findSubscription(user_id);
    EVENTS[event](subscription, clock.now());
    if (subscription.store === 'google') return {};
    const signedPayload = await appStore.signNotification(subscription, event);
    if (notification === 'send') await appStore.sendNotification(signedPayload);
    return { signedPayload };
  }

  const eventSchema = z.object({
    user_id: z.guid().refine(findSubscription, 'user_id has no subscription at the stand-in'),
    event: z.enum(Object.keys(EVENTS)),
    notification: z.enum(['send', 'withhold']).default('send'),
  });

  return {
    router: Router()
      .use('/google', googlePlay.router)
      .use(
        '/device',
        createDeviceRouter({ clock, faults, state, addSubscription, presentPurchase }),
      ),
    environment: { ...appStore.environment, ...googlePlay.environment },
    controls: [
      {
        name: 'subscriptions',
        title: 'Buy Plus at a store',
        schema: purchaseSchema,
        run: createPurchase,
      },
      {
        name: 'subscription-events',
        title: 'Change a subscription',
        schema: eventSchema,
        run: applyEvent,
      },
      {
        name: 'subscription-outcome',
        title: 'Set the outcome of the next Subscribe tap',
        schema: outcomeSchema,
        run({ user_id, outcome }) {
          state.nextOutcomes.set(user_id, outcome);
        },
      },
    ],
    appleRootCertificate: appStore.chain.rootCertificate,
    appleChain: appStore.chain,
    findSubscription,
  };
}
