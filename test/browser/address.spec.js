import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT } from '../../dev/sampleShipments.js';
import { SAMPLE_STREET, seedStreets } from '../../dev/seed/streets.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import {
  continueTo,
  fillAddress,
  getButton,
  getField,
  getScreenTitle,
  saveReturnAddress,
} from './support/shipFlow.js';

const ADDRESS_BLOCK = 'Maya Okafor\n24 Beacon St, Apt 3\nBoston, MA 02108\n(617) 555-0134';

async function pasteText(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste address').click();
}

async function expectFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(getField(page, label)).toHaveValue(value);
  }
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, client, openApp }) => {
  await saveReturnAddress(client);
  await client.post('/v1/recipients', AUSTIN_RECIPIENT);
  await openApp();
  await getButton(page, 'New label').click();
});

test('Paste address', async ({ page }) => {
  await pasteText(page, ADDRESS_BLOCK);

  await expectFields(page, {
    'Full name': 'Maya Okafor',
    'Street address': '24 Beacon St',
    'Apt or suite': 'Apt 3',
    City: 'Boston',
    State: 'MA',
    'ZIP Code': '02108',
  });
  await expect(page.getByRole('alert')).toContainText('Check the pasted address');
  await checkScreen(page, 'address-pasted');
});

test('Empty paste', async ({ page }) => {
  await getField(page, 'Full name').fill('Typed already');
  await pasteText(page, '');

  await expect(page.getByRole('alert')).toContainText('Nothing to paste');
  await expectFields(page, { 'Full name': 'Typed already', 'Street address': '' });
});

test('a paste can be undone', async ({ page }) => {
  await getField(page, 'Full name').fill('Typed already');
  await pasteText(page, ADDRESS_BLOCK);
  await getButton(page, 'Undo').click();

  await expectFields(page, { 'Full name': 'Typed already', 'Street address': '' });
});

test('a street suggestion fills the location and moves to the missing name', async ({
  page,
  server,
}) => {
  await seedStreets(server.pool);
  await getField(page, 'Street address').pressSequentially(SAMPLE_STREET.query);
  const suggestion = page.getByRole('button', { name: SAMPLE_STREET.street1 });
  await expect(suggestion).toBeVisible();
  await checkScreen(page, 'address-suggestions');
  await suggestion.click();

  await expectFields(page, { City: SAMPLE_STREET.city, 'ZIP Code': SAMPLE_STREET.postal_code });
  await expect(getField(page, 'Full name')).toBeFocused();
});

test('a ZIP Code fills the state but keeps a typed city', async ({ page }) => {
  await getField(page, 'City').fill('Berlin');
  await getField(page, 'ZIP Code').fill('05602');

  await expectFields(page, { State: 'VT', City: 'Berlin' });
});

test('a city suggests its ZIP Codes', async ({ page }) => {
  await getField(page, 'City').fill('montpel');
  await getButton(page, 'Montpelier, VT 05602').click();

  await expectFields(page, { City: 'Montpelier', State: 'VT', 'ZIP Code': '05602' });
});

test('a saved recipient can be picked', async ({ page }) => {
  await getButton(page, 'Pick saved recipient').click();
  await checkScreen(page, 'recipient-picker');
  await page.getByRole('button', { name: AUSTIN_RECIPIENT.name }).click();

  await expectFields(page, { 'Street address': AUSTIN_RECIPIENT.street1 });
});

test('an accepted carrier correction is what gets saved', async ({ page, client }) => {
  await fillAddress(page, { ...BOSTON_RECIPIENT, city: 'Bostn' });
  await page.getByRole('switch', { name: 'Save recipient' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('changed-word').first()).toHaveText(/^Boston$/i);
  await checkScreen(page, 'address-correction');
  await getButton(page, 'Use suggested address').click();

  await expect(getScreenTitle(page, 'Package')).toBeVisible();
  const { recipients } = (await client.get('/v1/recipients')).body;
  expect(recipients.at(-1).city).toMatch(/^Boston$/i);
});

test('a kept original is not questioned again', async ({ page }) => {
  await fillAddress(page, { ...BOSTON_RECIPIENT, street1: '1 Nowhere Rd' });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Keep original').click();
  await expect(getScreenTitle(page, 'Package')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectFields(page, { 'Street address': '1 Nowhere Rd' });
  await continueTo(page, 'Package');
});
