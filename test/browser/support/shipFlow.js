import { expect } from '@playwright/test';
import { BOSTON_RECIPIENT, SENDER } from '../../../dev/sampleShipments.js';
import { TEST_CARDS } from '../../../dev/testCards.js';

const ADDRESS_LABELS = {
  name: 'Full name',
  street1: 'Street address',
  city: 'City',
  region: /^(State|Province|County|Region)$/,
  postal_code: /^(ZIP Code|Postal code)$/,
  phone: 'Phone',
};

// Covered screens stay in the DOM. Role locators skip them; text locators must be filtered.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getScreenTitle(page, name) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

/** @param {'From' | 'To'} name */
export function getAddressCard(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function fillAddress(card, address) {
  for (const [field, label] of Object.entries(ADDRESS_LABELS)) {
    if (address[field]) await getField(card, label).fill(address[field]);
  }
}

export async function fillPackage(page, { sides = [10, 8, 4], pounds = 1 } = {}) {
  for (const [index, label] of ['Length', 'Width', 'Height'].entries()) {
    await getField(page, label).fill(String(sides[index]));
  }
  await getField(page, 'Pounds').fill(String(pounds));
}

export async function fillCard(page, number = TEST_CARDS.succeeds.number) {
  await getField(page, 'Card number').fill(number);
  await getField(page, 'Expiration').fill('1240');
  await getField(page, 'Security code').fill('123');
  await getField(page, 'Name on card').fill(SENDER.name);
}

/** Taps Continue and waits for the step titled `title`. */
export async function continueTo(page, title) {
  await getButton(page, 'Continue').click();
  await expect(getScreenTitle(page, title)).toBeVisible();
}

/** Call it before opening the app, so that the From card starts filled in. */
export async function saveReturnAddress(client) {
  await client.put('/v1/account/return-address', SENDER);
}

/** From Home to the Package step. Needs `saveReturnAddress`. */
export async function goToPackage(page, { to = BOSTON_RECIPIENT } = {}) {
  await getButton(page, 'New label').click();
  await fillAddress(getAddressCard(page, 'To'), to);
  await continueTo(page, 'Package');
}

export async function goToRates(page, { to, ...parcel } = {}) {
  await goToPackage(page, { to });
  await fillPackage(page, parcel);
  await continueTo(page, 'Rates');
}

export async function chooseCheapestRate(page) {
  await page.getByTestId('rate').first().click();
  await expect(getScreenTitle(page, 'Checkout')).toBeVisible();
}

export async function goToCheckout(page, options) {
  await goToRates(page, options);
  await chooseCheapestRate(page);
}

export function getPayButton(page) {
  return page.getByRole('button', { name: /^Pay \$/ });
}

/** From Checkout to Label Ready, with a new card. */
export async function payWithNewCard(page) {
  await fillCard(page);
  await getPayButton(page).click();
  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
}
