import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import { createAdjustableClock } from '../../dev/clock.js';
import { buildShipment } from '../../dev/sampleShipments.js';
import { createFaults } from '../../dev/stand-ins/faults.js';
import { createUspsStandIn } from '../../dev/stand-ins/usps/index.js';
import { selectCarrierRates } from '../../server/features/shipments/rates.js';
import { resolveShipDate } from '../../server/features/shipments/shipDates.js';
import { createUspsGateway } from '../../server/gateways/usps/index.js';
import { setUpRecordingServer } from './recordingServer.js';

// Far from midnight in every sender's time zone, so that no ship date expires during a test.
const START_TIME_MS = Date.parse('2027-01-12T17:10:00Z');
const USER = { id: '0b8f6c1e-52d4-4a7b-9c3e-7f1a2d5e8b90', email: 'robin@example.com' };

/**
 * Runs the real USPS gateway against the stand-in for one node:test file, without a database.
 * `exchanges` records each JSON request and response, including the stand-in's webhooks.
 */
export async function setUpUsps() {
  const clock = createAdjustableClock({ offsetMs: START_TIME_MS - Date.now() });
  const faults = createFaults();
  const { app, exchanges, url } = await setUpRecordingServer();
  const standIn = createUspsStandIn({ clock, faults, state: {}, url, apiUrl: url });
  app.post('/v1/webhooks/usps', (request, response) => response.json({}));
  app.use(standIn.router);
  afterEach(() => faults.clear());

  function createGateway(settingOverrides) {
    const settings = {
      ...standIn.environment,
      MAIL_FROM: 'labels@example.com',
      ...settingOverrides,
    };
    return createUspsGateway({ settings, clock });
  }
  const gateway = createGateway();

  /** Returns the parsed shipment and the rates that a user would be offered. */
  async function quoteShipment(overrides) {
    const input = shipmentSchema.parse(buildShipment(overrides));
    const shipment = { ...input, ship_date: resolveShipDate(input, clock.now()) };
    const carrierRates = await gateway.fetchRates(gateway.buildRatesRequest(shipment));
    return { shipment, rates: selectCarrierRates(shipment, carrierRates).availableRates };
  }

  /** Returns the argument of `purchaseLabel`. */
  function buildPurchase({ shipment, rate, labelFormat = 'pdf', user = USER }) {
    const shipDate = shipment.ship_date;
    const request = gateway.buildLabelRequest({ shipment, rate, shipDate, labelFormat, user });
    return { request, idempotencyKey: randomUUID() };
  }

  async function preparePurchase(overrides, options) {
    const { shipment, rates } = await quoteShipment(overrides);
    return buildPurchase({ shipment, rate: rates[0], ...options });
  }

  async function buyLabel(overrides, options) {
    return gateway.purchaseLabel(await preparePurchase(overrides, options));
  }

  return {
    clock,
    faults,
    exchanges,
    standIn,
    gateway,
    createGateway,
    quoteShipment,
    buildPurchase,
    preparePurchase,
    buyLabel,
  };
}
