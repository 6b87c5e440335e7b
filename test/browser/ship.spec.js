import { buyLabel } from '../../dev/purchaseFlow.js';
import { BOSTON_RECIPIENT, SENDER } from '../../dev/sampleShipments.js';
import { decodePdfBarcodes } from '../support/barcodes.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import { watchPrinting } from './support/printing.js';
import {
  chooseCheapestRate,
  continueTo,
  fillAddress,
  fillPackage,
  getAddressCard,
  getButton,
  getField,
  getPayButton,
  getScreenTitle,
  getVisibleText,
  goToPackage,
  goToRates,
  payWithNewCard,
  saveReturnAddress,
} from './support/shipFlow.js';
import { countTaps } from './support/taps.js';

test('First label', async ({ page, server }) => {
  const printer = await watchPrinting(page);
  await page.goto(server.url);
  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill('robin@example.com');
  await getField(page, 'Password').fill('a long password');
  await checkScreen(page, 'sign-up');
  await getButton(page, 'Create account').click();

  await expect(page.getByText('Create your first label')).toBeVisible();
  await checkScreen(page, 'home-empty');
  await getButton(page, 'New label').click();
  await fillAddress(getAddressCard(page, 'From'), SENDER);
  await fillAddress(getAddressCard(page, 'To'), BOSTON_RECIPIENT);
  await continueTo(page, 'Package');
  await fillPackage(page, { pounds: 1 });
  await continueTo(page, 'Rates');
  await expect(page.getByTestId('rate').first()).toContainText('Cheapest');
  await checkScreen(page, 'rates');
  await chooseCheapestRate(page);
  await checkScreen(page, 'checkout');
  await payWithNewCard(page);

  const [{ tracking_number: trackingNumber }] = server.standIns.getLedger().labels;
  await expect(page.getByTestId('tracking-number')).toContainText(
    trackingNumber.match(/.{1,4}/g).join(' '),
  );
  await checkScreen(page, 'label-ready');
  await getButton(page, 'Print').click();
  expect(await decodePdfBarcodes(await printer.waitForPrintedPdf())).toEqual([
    expect.stringContaining(trackingNumber),
  ]);

  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'My Labels' }).click();
  await expect(page.getByRole('button', { name: /Maya Okafor/ })).toHaveText([/Ready/]);
});

test.describe('with a return address', () => {
  test.beforeEach(({ client }) => saveReturnAddress(client));

  test('Weight limit', async ({ page, openApp, server }) => {
    await openApp();
    await goToPackage(page);
    await fillPackage(page, { pounds: 71 });
    await getButton(page, 'Continue').click();

    await expect(page.getByRole('alert')).toContainText('USPS takes packages up to 70 lb.');
    await expect(getScreenTitle(page, 'Package')).toBeVisible();
    expect(server.standIns.faults.getCallCount('usps', 'rates')).toBe(0);
    await checkScreen(page, 'package-error');
  });

  test('Ship again buys a label in at most 3 taps', async ({ page, openApp, client, server }) => {
    await buyLabel(client, {}, { saveCard: true });
    await openApp();
    const getTapCount = await countTaps(page);

    await page.getByRole('button', { name: /^Ship again/ }).click();
    await expect(getField(page, 'Security code')).toBeFocused();
    await page.keyboard.type('123');
    await checkScreen(page, 'checkout-saved-card');
    await getPayButton(page).click();

    await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
    expect(await getTapCount()).toBe(2);
    expect(server.standIns.getLedger().labels).toHaveLength(2);
  });

  test('a draft survives closing the app, and going back loses nothing', async ({
    page,
    openApp,
    server,
  }) => {
    await openApp();
    await goToRates(page, { pounds: '1 1/2' });
    await page.goto(server.url);

    await page.getByRole('button', { name: /Continue from Rates/ }).click();
    await expect(getVisibleText(page, /1 lb 8 oz/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getField(page, 'Pounds')).toHaveValue('1 1/2');
    await getButton(page, 'Back').click();
    await expect(getField(page, 'Street address')).toHaveValue(BOSTON_RECIPIENT.street1);
  });

  test('one tap switches to cheaper flat-rate packaging', async ({ page, openApp }) => {
    await openApp();
    const to = {
      name: 'Priya Raman',
      street1: '1000 4th Ave',
      city: 'Seattle',
      region: 'WA',
      postal_code: '98104',
    };
    await goToRates(page, { to, pounds: 30 });
    await expect(getButton(page, 'Switch to flat rate')).toBeVisible();
    await checkScreen(page, 'rates-flat-rate-offer');
    await getButton(page, 'Switch to flat rate').click();

    await expect(page.getByTestId('rate')).toHaveText([/Priority Mail\$22\.02/]);
  });

  test('insurance and a signature are itemized at Checkout', async ({ page, openApp }) => {
    await openApp();
    await goToRates(page);
    await getButton(page, 'Insurance').click();
    await getField(page, 'Value of the contents').fill('$250');
    await checkScreen(page, 'insurance-sheet');
    await getButton(page, 'Update prices').click();
    await getButton(page, 'Signature').click();
    await page.getByRole('radio', { name: /Signature required/ }).click();
    await expect(page.getByTestId('rate').first()).toContainText('for a signature');
    await chooseCheapestRate(page);

    await expect(getVisibleText(page, /^(Postage|Insurance|Signature|Total)$/)).toHaveCount(4);
  });
});
