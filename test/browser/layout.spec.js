import { buyLabel } from '../../dev/purchaseFlow.js';
import { T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../dev/sampleShipments.js';
import { connectStore } from '../../dev/storeFlow.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getPayButton, getScreenTitle, saveReturnAddress } from './support/shipFlow.js';

const LONG_RECIPIENT = {
  ...TORONTO_RECIPIENT,
  name: 'Wolfeschlegelsteinhausenbergerdorff-Featherstone',
  company: 'The Amalgamated Widget and Gadget Company Limited',
  street1: '12345 Northwest Doctor Martin Luther King Junior',
};

const VIEWPORTS = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`long names fit each screen of a ${size} device in dark mode`, async ({
    page,
    client,
    openApp,
  }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveReturnAddress(client);
    await connectStore(client);
    await buyLabel(client, { to: LONG_RECIPIENT, customs: T_SHIRT_CUSTOMS });
    await openApp();

    await page.getByRole('button', { name: /^Ship again/ }).click();
    await expect(getPayButton(page)).toBeVisible();
    for (const title of ['Checkout', 'Rates', 'Customs', 'Package', 'Address']) {
      await expect(getScreenTitle(page, title)).toBeVisible();
      await checkScreen(page, `${size}-${title}`);
      await getButton(page, 'Back').click();
    }
    for (const tab of ['Ship', 'Orders', 'Account', 'My Labels']) {
      await page.getByRole('tab', { name: tab }).click();
      await checkScreen(page, `${size}-${tab}`);
    }
    await page.getByRole('button', { name: LONG_RECIPIENT.name }).click();
    await expect(getButton(page, 'Reprint')).toBeVisible();
    await checkScreen(page, `${size}-Detail`);
  });
}
