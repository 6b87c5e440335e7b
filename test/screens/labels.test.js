import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { AppError } from '../../services/errors';
import { MAX_SAVED_JSON_LENGTH, selectLabelsToSave } from '../../utils/savedLabels';
import { buyLabelThrough } from '../support/apiDriver';
import { createPhone } from './support/renderApp';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  };
});

beforeEach(() => useCameraPermissions.mockReset());

/** `overrides` are applied to the fake server's copy of the label. */
async function createPhoneWithLabel(overrides) {
  const phone = await createPhone();
  await buyLabelThrough(phone.fakeApi);
  const label = Object.assign(phone.fakeApi.getAccount().labels[0], overrides);
  return { phone, label };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function setCameraPermission(permission) {
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
}

function hasCachedFiles(phone, label) {
  return new Directory(Paths.document, 'labels', phone.fakeApi.getAccount().user.id, label.id)
    .exists;
}

test('reaching the end of the list loads the next page', async () => {
  const phone = await createPhone();
  await Promise.all(Array.from({ length: 26 }, () => buyLabelThrough(phone.fakeApi)));
  phone.launchApp('labels');
  fireEvent(await screen.findByTestId('server-labels'), 'endReached');
  await waitFor(() => expect(screen.getByTestId('server-labels').props.data).toHaveLength(26));
});

test('a label that does not exist offers no retry', async () => {
  (await createPhone()).launchApp('labels/unknown');
  await screen.findByText('Nothing here');
  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});

test('typed tags are saved without pressing Add', async () => {
  const { phone, label } = await createPhoneWithLabel();
  phone.launchApp(`labels/${label.id}`);
  await pressButton('Edit tags');
  fireEvent.changeText(await screen.findByLabelText('New tag'), 'etsy, gift');
  await pressButton('Save tags');
  expect(label.tags).toEqual(['etsy', 'gift']);
});

test('a failed save shows the error and keeps the typed tag', async () => {
  const { phone, label } = await createPhoneWithLabel();
  phone.fakeApi.failCall('updateLabel', new AppError('timeout'));
  phone.launchApp(`labels/${label.id}`);
  await pressButton('Edit tags');
  fireEvent.changeText(await screen.findByLabelText('New tag'), 'etsy');
  await pressButton('Save tags');
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New tag')).toHaveDisplayValue('etsy');
});

test('an archived label can be found and unarchived', async () => {
  const { phone, label } = await createPhoneWithLabel({ archived: true });
  phone.launchApp('labels');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Archived' }));
  await pressButton(/Maya Okafor/);
  await pressButton(/Unarchive/);
  expect(label.archived).toBe(false);
});

test('deleting a failed label closes its screen', async () => {
  const { phone, label } = await createPhoneWithLabel({
    status: 'failed',
    tracking_number: null,
    pdf_url: null,
  });
  phone.launchApp(`labels/${label.id}`);
  await pressButton('Delete');
  await pressButton('Delete label');
  await waitFor(() => expect(screen.queryAllByText(/couldn’t be bought/).length).toBe(0));
  expect(phone.fakeApi.getAccount().labels).toEqual([]);
});

test('a refund requested on another device evicts the cached PDFs', async () => {
  const { phone, label } = await createPhoneWithLabel();
  // Newer labels push this one out of the recent list, so only the prefetch can notice the refund.
  await Promise.all([1, 2, 3].map(() => buyLabelThrough(phone.fakeApi)));
  phone.launchApp();
  await waitFor(() => expect(hasCachedFiles(phone, label)).toBe(true));

  await phone.fakeApi.api.requestRefund(label.id);
  act(() => phone.socket.emit('change', { resources: ['labels'] }));

  await waitFor(() => expect(hasCachedFiles(phone, label)).toBe(false));
});

test('reprinting an uncached label without a connection explains why it fails', async () => {
  const { phone, label } = await createPhoneWithLabel({ status: 'delivered' });
  phone.fakeApi.failCall('getLabelPdf', new AppError('unreachable'));
  phone.launchApp(`labels/${label.id}`);
  await pressButton('Reprint');
  expect(await screen.findByText(/isn’t saved on this device/)).toBeOnTheScreen();
});

test('camera permission is requested only when the scanner opens', async () => {
  setCameraPermission(null);
  (await createPhone()).launchApp('labels');
  await screen.findByText('No labels yet');
  expect(useCameraPermissions).not.toHaveBeenCalled();
  await pressButton('Scan a barcode');
  expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
});

test('a permanently denied camera offers the system settings', async () => {
  setCameraPermission({ granted: false, canAskAgain: false });
  (await createPhone()).launchApp('scan');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a scan fills the search box without the routing prefix', async () => {
  setCameraPermission({ granted: true });
  const { phone, label } = await createPhoneWithLabel();
  phone.launchApp('scan');
  const raw = `]C142002108\u001d${label.tracking_number}`;
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: '', raw });
  expect(await screen.findByDisplayValue(label.tracking_number)).toBeOnTheScreen();
});

describe('saved labels', () => {
  const labels = Array.from({ length: 1000 }, (_, index) => ({
    id: String(index),
    tracking_number: String(index),
    status: index === 0 ? 'ready' : 'delivered',
    created_at: new Date(index).toISOString(),
    padding: 'x'.repeat(2500),
  }));

  test('stay within the size limit', () => {
    const json = selectLabelsToSave([], labels)
      .map((label) => JSON.stringify(label))
      .join('');
    expect(json.length).toBeLessThanOrEqual(MAX_SAVED_JSON_LENGTH);
  });

  test('keep an old unused label when newer ones fill the limit', () => {
    const [unusedLabel, ...newerLabels] = labels;
    expect(selectLabelsToSave([unusedLabel], newerLabels)).toContain(unusedLabel);
  });
});
