import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import kebabCase from 'lodash/kebabCase.js';
import { z } from 'zod';
import { createControlRouter, requireLoopback } from './controls.js';
import { createEbayStandIn } from './ebay/index.js';
import { createFaults, faultSchema } from './faults.js';
import { createMailStandIn } from './mail/index.js';
import { renderStandInPage } from './page.js';
import { createPaymentsStandIn } from './payments/index.js';
import { createStoreBillingStandIn } from './store-billing/index.js';
import { createUspsStandIn } from './usps/index.js';

/**
 * @typedef {object} StandInOptions What each stand-in's factory receives.
 * @property {import('../../server/clock.js').Clock} clock
 * @property {ReturnType<createFaults>} faults
 * @property {object} state The stand-in's records. The dev server saves it with `v8.serialize`
 *   and hands it back after a restart.
 * @property {string} url Its base URL on loopback, for the server.
 * @property {string} publicUrl Its base URL for a phone or a browser.
 * @property {string} apiUrl Our server on loopback, for webhooks.
 * @property {string} publicApiUrl Our server's PUBLIC_URL, for browser redirects.
 *
 * @typedef {object} StandIn May have more properties, for tests and seeds.
 * @property {import('express').Router} router
 * @property {Record<string, string>} environment The settings that point our server at it.
 * @property {import('./controls.js').Control[]} controls
 * @property {() => Promise<void>} [stop]
 */

const FACTORIES = {
  usps: createUspsStandIn,
  payments: createPaymentsStandIn,
  ebay: createEbayStandIn,
  storeBilling: createStoreBillingStandIn,
  mail: createMailStandIn,
};

function listSharedControls({ faults, getLedger, advanceClock }) {
  return [
    { name: 'faults', title: 'Add a fault', schema: faultSchema, run: faults.add },
    {
      name: 'faults',
      title: 'Remove faults',
      method: 'delete',
      schema: z.object({ service: z.string(), operation: z.string() }).partial(),
      run: faults.clear,
    },
    { name: 'ledger', title: 'Read the ledger', method: 'get', run: getLedger },
    {
      name: 'clock',
      title: 'Advance the clock',
      schema: z.object({ advance_seconds: z.coerce.number().nonnegative() }),
      run: ({ advance_seconds }) => advanceClock(advance_seconds),
    },
  ];
}

/** Starts every stand-in, and their controls, on one port. */
export async function startStandIns(options) {
  const { port, apiPort, publicHost, clock, advanceClock, state, onStateChange } = options;
  const url = `http://127.0.0.1:${port}`;
  const publicUrl = `http://${publicHost}:${port}`;
  const faults = createFaults();
  const app = express().use(cors());
  app.use((request, response, next) => {
    response.on('close', () => onStateChange?.());
    next();
  });
  // The inbox holds sign-in links.
  app.use('/mail', requireLoopback);
  app.get('/legal/:title', (request, response) => {
    response.send(
      renderStandInPage(request.params.title, '<p>The operator publishes this page.</p>'),
    );
  });

  const standIns = {};
  for (const [name, createStandIn] of Object.entries(FACTORIES)) {
    const path = `/${kebabCase(name)}`;
    state[name] ??= {};
    standIns[name] = await createStandIn({
      clock,
      faults,
      state: state[name],
      url: `${url}${path}`,
      publicUrl: `${publicUrl}${path}`,
      apiUrl: `http://127.0.0.1:${apiPort}`,
      publicApiUrl: `http://${publicHost}:${apiPort}`,
    });
    app.use(path, standIns[name].router);
  }
  const standInList = Object.values(standIns);

  const getLedger = () => ({
    labels: standIns.usps.getLedger(),
    payments: standIns.payments.getLedger(),
  });
  app.use(
    createControlRouter([
      ...standInList.flatMap((standIn) => standIn.controls),
      ...listSharedControls({ faults, getLedger, advanceClock }),
    ]),
  );

  const httpServer = app.listen(port);
  // An idle timeout can close a socket just as a busy client reuses it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');

  return {
    ...standIns,
    url,
    publicUrl,
    faults,
    getLedger,
    environment: Object.assign(
      { TERMS_URL: `${publicUrl}/legal/Terms`, PRIVACY_URL: `${publicUrl}/legal/Privacy` },
      ...standInList.map((standIn) => standIn.environment),
    ),
    async stop() {
      await Promise.all(standInList.map((standIn) => standIn.stop?.()));
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
