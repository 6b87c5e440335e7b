import { buyLabel } from '../../dev/purchaseFlow.js';
import { TEST_PASSWORD } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';

function recordScan(server, label, status) {
  return server.controls.post('/tracking', { tracking_number: label.tracking_number, status });
}

/** Resolves once the server has accepted a socket that `page` opens after this call. */
async function waitForSocketConnection(page) {
  const socket = await page.waitForEvent('websocket');
  // "40" starts the CONNECT packet of the Socket.IO protocol.
  await socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40'));
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('Delivery notification', async ({ page, server, client, openApp }) => {
    const label = await buyLabel(client);
    await recordScan(server, label, 'out_for_delivery');
    await waitUntil(() =>
      server.standIns.mail.messages.some(({ subject }) => subject === 'Out for delivery'),
    );
    await Promise.all([waitForSocketConnection(page), openApp()]);
    await expect(page.getByText('Out for delivery')).toBeVisible();

    await recordScan(server, label, 'delivered');
    const notification = page.getByRole('alert').getByRole('button', { name: /^Delivered/ });
    await expect(notification).toBeVisible();
    await checkScreen(page, 'notification-banner');
    await notification.tap();

    await expect(page).toHaveURL(new RegExp(`/labels/${label.id}$`));
    await expect(page.getByTestId('label-status')).toContainText('Delivered');
  });
});

test('an open Label Detail updates live', async ({ page, server, client, openApp }) => {
  const label = await buyLabel(client);
  await Promise.all([waitForSocketConnection(page), openApp(`/labels/${label.id}`)]);
  const timeline = page.getByRole('group', { name: 'Tracking' });
  await expect(timeline).toContainText('Label created');

  await recordScan(server, label, 'in_transit');
  await expect(timeline.getByRole('listitem').first()).toContainText('USPS in possession of item');
  await checkScreen(page, 'timeline');
});

test('an open Label Detail catches up after reconnecting', async ({
  page,
  context,
  server,
  client,
  openApp,
}) => {
  const label = await buyLabel(client);
  await openApp(`/labels/${label.id}`);
  await expect(page.getByTestId('label-status')).toContainText('Ready');

  await context.setOffline(true);
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await recordScan(server, label, 'in_transit');
  await context.setOffline(false);
  await expect(page.getByTestId('label-status')).toContainText('In transit');
});

test('a label link opened while signed out shows the label after signing in', async ({
  page,
  client,
}) => {
  const label = await buyLabel(client);
  await page.goto(`${client.url}/open/0/labels/${label.id}`);
  await page.getByLabel('Email', { exact: true }).fill(client.user.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();

  await expect(page).toHaveURL(new RegExp(`/labels/${label.id}$`));
  await expect(page.getByTestId('label-status')).toContainText('Ready');
});

test('a notification switch is saved to the account', async ({ page, client, openApp }) => {
  await openApp('/account/notifications');
  await page.getByRole('switch', { name: /^Out for delivery/ }).tap();
  await expect
    .poll(async () => (await client.get('/v1/account')).body.user.notify_out_for_delivery)
    .toBe(false);
  await checkScreen(page, 'notifications');
});
