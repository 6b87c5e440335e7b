import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectStoreThrough } from '../support/apiContract/orders';
import { createPhone } from './support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function launchWithOrders(path = 'orders') {
  const phone = await createPhone();
  await connectStoreThrough(phone.fakeApi.api);
  await phone.fakeApi.api.syncOrders();
  phone.launchApp(path);
  return phone;
}

test('pulling the list down syncs the store', async () => {
  const phone = await createPhone();
  await connectStoreThrough(phone.fakeApi.api);
  phone.launchApp('orders');
  await screen.findByText('Nothing to ship');

  await act(async () => screen.getByTestId('order-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Awaiting shipment · 2')).toBeOnTheScreen();
});

test('a long press starts a selection with that order', async () => {
  await launchWithOrders();
  fireEvent(await screen.findByText('Maya Okafor'), 'longPress');
  expect(await screen.findByRole('checkbox', { name: /Maya Okafor/ })).toBeChecked();
});

test('a deep link opens its order', async () => {
  await launchWithOrders('orders/order-2');
  fireEvent.press(await findButton('Create label'));
  expect(await screen.findByDisplayValue('Daniel Reyes')).toBeOnTheScreen();
});

test('the label flow warns against editing a hub address', async () => {
  const phone = await createPhone();
  await connectStoreThrough(phone.fakeApi.api);
  await phone.fakeApi.api.syncOrders();
  phone.fakeApi.getAccount().marketplace.orders[0].ships_via_hub = true;
  phone.launchApp('orders');
  fireEvent.press(await findButton(/Maya Okafor/));
  expect(await screen.findByText(/keep the address as it is/)).toBeOnTheScreen();
});

test('syncing and batches are disabled offline', async () => {
  const phone = await launchWithOrders();
  await findButton('Ship all 2');
  await phone.setConnection('deviceOffline');
  expect(await findButton('Refresh')).toBeDisabled();
  expect(await findButton('Ship all 2')).toBeDisabled();
});

test('a batch first asks for the return address', async () => {
  await launchWithOrders();
  fireEvent.press(await findButton('Ship all 2'));
  expect(await findButton('Add return address')).toBeOnTheScreen();
});

test('a store can be disconnected', async () => {
  await launchWithOrders();
  fireEvent.press(await findButton('Disconnect alder_goods'));
  fireEvent.press(await findButton('Disconnect'));
  expect(await findButton('Connect eBay store')).toBeOnTheScreen();
});

test('Orders says so when the server has no eBay settings', async () => {
  const phone = await createPhone();
  phone.fakeApi.api.listStores = async () => ({ stores: [], ebay_configured: false });
  phone.launchApp('orders');
  expect(await screen.findByText('eBay isn’t set up')).toBeOnTheScreen();
});
