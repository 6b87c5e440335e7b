import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { BOSTON_RECIPIENT, SENDER } from '../../../dev/sampleShipments.js';
import { applySubscriptionEvent, subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { sendShippingNotice } from '../../../server/features/plans/shippingNotices.js';
import { GatewayError } from '../../../server/gateways/errors.js';
import { setUpServer } from '../../support/setUpServer.js';
import { generateEmail } from '../../support/testServer.js';

const server = await setUpServer();

async function createSender() {
  const client = await server.signUp();
  await subscribeToPlus(client, server.controls);
  await client.patch('/v1/account', { send_shipping_notice: true });
  return client;
}

function listNotices(email) {
  return server.standIns.mail.messages.filter(
    (message) => message.to.toLowerCase() === email.toLowerCase(),
  );
}

/** Buys a label to `email` and runs the queued jobs. */
async function shipParcel(client, email = generateEmail()) {
  const label = await buyLabel(client, { to: { ...BOSTON_RECIPIENT, email } });
  await server.runJobs();
  return { label, email, notices: listNotices(email) };
}

function getOptOutUrl(notice) {
  return notice.headers.get('list').unsubscribe.url;
}

test('the recipient gets the tracking number in the sender’s name', async () => {
  const { label, notices } = await shipParcel(await createSender());
  assert.equal(notices[0].from.name, SENDER.name);
  assert.ok(notices[0].text.includes(label.tracking_number));
});

test('a reply goes to the sender', async () => {
  const client = await createSender();
  const { notices } = await shipParcel(client);
  assert.equal(notices[0].headers.get('reply-to').text, client.user.email);
});

test('notices are off until switched on', async () => {
  const client = await server.signUp();
  await subscribeToPlus(client, server.controls);
  assert.deepEqual((await shipParcel(client)).notices, []);
});

test('a free user cannot switch notices on', async () => {
  const client = await server.signUp();
  assert.equal((await client.patch('/v1/account', { send_shipping_notice: true })).status, 403);
});

test('notices stop when Plus ends', async () => {
  const client = await createSender();
  await applySubscriptionEvent(client, server.controls, 'lapse');
  assert.deepEqual((await shipParcel(client)).notices, []);
});

test('a repeated job sends no second notice', async () => {
  const { label, email } = await shipParcel(await createSender());
  await sendShippingNotice(server.context, { labelId: label.id });
  assert.equal(listNotices(email).length, 1);
});

test('a notice is sent after an SMTP outage ends', async (testContext) => {
  const sendMail = testContext.mock.method(server.context.gateways.mail, 'sendMail', async () => {
    throw new GatewayError('SMTP delivery failed', { service: 'mail', kind: 'unknown' });
  });
  const { email } = await shipParcel(await createSender());
  sendMail.mock.restore();
  await server.runJobs();
  assert.equal(listNotices(email).length, 1);
});

test('one-click unsubscribe stops notices from every sender, in any letter case', async () => {
  const { email, notices } = await shipParcel(await createSender());
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  await fetch(getOptOutUrl(notices[0]), { method: 'POST', body });
  await shipParcel(await createSender(), email.toUpperCase());
  assert.equal(listNotices(email).length, 1);
});

test('opening the opt-out page does not opt out', async () => {
  const client = await createSender();
  const { email, notices } = await shipParcel(client);
  const page = await fetch(getOptOutUrl(notices[0]));
  assert.match(await page.text(), /Stop these emails/);
  assert.equal((await shipParcel(client, email)).notices.length, 2);
});

test('an opt-out link with a wrong signature is a 404', async () => {
  const { notices } = await shipParcel(await createSender());
  const url = getOptOutUrl(notices[0]).replace(/[^/]+$/, 'A'.repeat(43));
  assert.equal((await fetch(url, { method: 'POST' })).status, 404);
});
