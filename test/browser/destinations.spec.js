import { buyLabel } from '../../dev/purchaseFlow.js';
import { T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../dev/sampleShipments.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseCheapestRate,
  continueTo,
  fillAddress,
  fillPackage,
  getAddressCard,
  getButton,
  getField,
  getVisibleText,
  goToPackage,
  payWithNewCard,
  saveReturnAddress,
} from './support/shipFlow.js';

const MILITARY_RECIPIENT = {
  name: 'SSgt Ana Cruz',
  street1: 'PSC 12 Box 34',
  city: 'APO',
  region: 'AE',
  postal_code: '09021',
};

async function declareShirts(page) {
  await getField(page, 'Description').fill('Linen shirt');
  await getField(page, 'Quantity').fill('3');
  await getField(page, 'Value each').fill('12,50');
  await getField(page, 'Weight each').fill('6');
  await getField(page, 'HS code').fill('6205.90');
}

async function buyCheapestRate(page, client) {
  await chooseCheapestRate(page);
  await payWithNewCard(page);
  return (await client.get('/v1/labels')).body.labels[0];
}

async function chooseHazmat(page, category) {
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getField(page, 'Search').fill(category);
  await page.getByRole('radio', { name: category }).click();
}

test.beforeEach(({ client }) => saveReturnAddress(client));

test('Customs reuse', async ({ page, client, openApp }) => {
  await buyLabel(client, { to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS });
  await openApp();
  await getButton(page, `Ship to ${TORONTO_RECIPIENT.name}`).click();
  await continueTo(page, 'Package');
  await fillPackage(page);
  await continueTo(page, 'Customs');

  await getField(page, 'Description').pressSequentially('cotton');
  const suggestion = getButton(page, 'Cotton T-shirt, HS 610910, Used before');
  await expect(suggestion).toBeVisible();
  await checkScreen(page, 'customs-suggestions');
  await suggestion.click();

  await expect(getField(page, 'Description')).toHaveValue('Cotton T-shirt');
  await expect(getField(page, 'HS code')).toHaveValue('610910');
});

test('an international label is bought with its customs form', async ({
  page,
  client,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'New label').click();
  await getButton(page, 'Country: United States').click();
  await checkScreen(page, 'country-picker');
  await page.getByRole('radio', { name: 'Canada' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillAddress(getAddressCard(page, 'To'), TORONTO_RECIPIENT);
  await continueTo(page, 'Package');
  await fillPackage(page, { pounds: '20 oz' });
  await continueTo(page, 'Customs');
  await declareShirts(page);
  await expect(getVisibleText(page, '$37.50')).toBeVisible();
  await checkScreen(page, 'customs');
  await continueTo(page, 'Rates');

  const label = await buyCheapestRate(page, client);
  expect(label.tracking_number).toMatch(/^[A-Z]{2}\d{9}US$/);
  expect(label.shipment.customs.items).toMatchObject([
    { quantity: 3, value_cents: 1250, hs_code: '620590' },
  ]);
});

test('a military address needs customs and gets a domestic rate', async ({
  page,
  client,
  openApp,
}) => {
  await openApp();
  await goToPackage(page, { to: MILITARY_RECIPIENT });
  await fillPackage(page, { pounds: 2 });
  await continueTo(page, 'Customs');
  await declareShirts(page);
  await continueTo(page, 'Rates');

  const label = await buyCheapestRate(page, client);
  expect(label).toMatchObject({ service: 'ground_advantage', shipment: { international: false } });
});

test('items heavier than their package block the Customs step', async ({ page, openApp }) => {
  await openApp();
  await goToPackage(page, { to: MILITARY_RECIPIENT });
  await fillPackage(page, { pounds: 1 });
  await continueTo(page, 'Customs');
  await declareShirts(page);
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText(
    'The items weigh 18 oz, more than the 16 oz package.',
  );
});

test('perfume ships by ground, with the reason that air services are gone', async ({
  page,
  client,
  openApp,
}) => {
  await openApp();
  await goToPackage(page);
  await fillPackage(page);
  await getButton(page, 'What counts?').click();
  await checkScreen(page, 'hazmat-guidance');
  await getButton(page, 'Got it').click();
  await chooseHazmat(page, 'Perfume');
  await continueTo(page, 'Rates');

  await expect(page.getByTestId('rate')).toHaveText([/Ground Advantage/]);
  await expect(getVisibleText(page, /must go by ground/)).toHaveCount(2);
  await checkScreen(page, 'rates-hazmat');
  expect((await buyCheapestRate(page, client)).shipment.hazmat_category).toBe('flammable_liquid');
});

test('fireworks cannot be shipped', async ({ page, openApp }) => {
  await openApp();
  await goToPackage(page);
  await chooseHazmat(page, 'Fireworks');

  await expect(page.getByRole('alert')).toContainText('Cannot ship this category by mail');
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await checkScreen(page, 'hazmat-prohibited');
});
