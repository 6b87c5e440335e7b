import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buyLabelThrough } from '../support/apiDriver';
import { createApiError } from '../support/fakeApi/errors';
import { createFakePush } from './support/fakePush';
import { createPhone } from './support/renderApp';

const NOTIFICATION = { id: 'id-1', title: 'Delivered', body: 'It has arrived.', path: 'labels/1' };

function findDeliveredSwitch() {
  return screen.findByRole('switch', { name: /Delivered/ });
}

/** Launches on the Notifications screen, with `storedToken` on the account. */
async function openSettings({ permission, storedToken = null }) {
  const push = createFakePush({ permission });
  const phone = await createPhone({ services: { push } });
  const { user } = phone.fakeApi.getAccount();
  user.push_token = storedToken;
  phone.launchApp('account/notifications');
  await findDeliveredSwitch();
  return { ...phone, push, user };
}

function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => {
    for (const state of ['background', 'active']) {
      listeners.forEach((listener) => listener(state));
    }
  });
}

test('permission is not requested at launch', async () => {
  const { push } = await openSettings({ permission: 'undetermined' });
  await screen.findByText('Turn on alerts');
  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('turning on alerts registers the push token', async () => {
  const { user } = await openSettings({ permission: 'undetermined' });
  fireEvent.press(await screen.findByText('Turn on alerts'));
  await waitFor(() => expect(user.push_token).toBe('ios:fake-token'));
});

test('a revoked permission removes the push token', async () => {
  const { user } = await openSettings({ permission: 'denied', storedToken: 'ios:fake-token' });
  await waitFor(() => expect(user.push_token).toBeNull());
});

test('Account offers the system settings when permission is denied', async () => {
  const push = createFakePush({ permission: 'denied' });
  const phone = await createPhone({ services: { push } });
  phone.launchApp('account');
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(push.openSettings).toHaveBeenCalled();
});

test('the hint disappears after permission is granted in the system settings', async () => {
  const { push } = await openSettings({ permission: 'denied' });
  await screen.findByText('Delivery alerts are off');
  push.permission = 'granted';
  await returnToForeground();
  await waitFor(() => expect(screen.queryByText('Delivery alerts are off')).not.toBeOnTheScreen());
});

test('a switch returns to its saved value when saving fails', async () => {
  const { fakeApi } = await openSettings({ permission: 'undetermined' });
  fakeApi.failCall('updateAccount', createApiError(503, 'unavailable', 'Try again in a moment.'));
  fireEvent.press(await findDeliveredSwitch());
  await screen.findByText('Try again in a moment.');
  expect(await findDeliveredSwitch()).toBeChecked();
});

test.each([
  ['granted', true],
  ['denied', false],
])(
  'with permission %s, a socket notification is acknowledged with %s',
  async (permission, isShown) => {
    const { socket } = await openSettings({ permission });
    const acknowledge = jest.fn();
    socket.emit('notification', NOTIFICATION, acknowledge);
    await waitFor(() => expect(acknowledge).toHaveBeenCalledWith(isShown));
  },
);

test('a notification that fails to show is acknowledged with false', async () => {
  const { socket, push } = await openSettings({ permission: 'granted' });
  push.showNotification.mockRejectedValue(new Error('Scheduling failed'));
  const acknowledge = jest.fn();
  socket.emit('notification', NOTIFICATION, acknowledge);
  await waitFor(() => expect(acknowledge).toHaveBeenCalledWith(false));
});

test('a notification that launched the app opens Label Detail', async () => {
  const phone = await createPhone();
  const label = await buyLabelThrough(phone.fakeApi);
  phone.services.push.launchNotification = { ...NOTIFICATION, path: `labels/${label.id}` };
  phone.launchApp();
  expect(await screen.findByText('Label created')).toBeOnTheScreen();
});

describe('tracking timeline', () => {
  async function openLabel(fields) {
    const phone = await createPhone();
    const { id } = await buyLabelThrough(phone.fakeApi);
    Object.assign(phone.fakeApi.getAccount().labels[0], fields);
    phone.launchApp(`labels/${id}`);
  }

  test.each([
    ['Expected by Fri, Jan 15', { status: 'in_transit' }],
    ['Returned to sender', { status: 'in_transit', status_detail: 'returned' }],
  ])('shows "%s"', async (expectedText, fields) => {
    await openLabel({ expected_delivery_date: '2027-01-15', ...fields });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows older events on request', async () => {
    const events = [4, 3, 2, 1].map((day) => ({
      id: `event-${day}`,
      description: `Scan ${day}`,
      status: 'in_transit',
      occurred_at: `2027-01-0${day}T12:00:00Z`,
    }));
    await openLabel({ status: 'in_transit', events });
    const showAllButton = await screen.findByText('Show all 5 updates');
    expect(screen.queryByText('Scan 1')).not.toBeOnTheScreen();
    fireEvent.press(showAllButton);
    expect(screen.getByText('Scan 1')).toBeOnTheScreen();
  });
});
