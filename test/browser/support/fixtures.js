import { test as baseTest, expect } from '@playwright/test';
import { openSignedIn, startWebAppServer } from '../../support/webApp.js';

export { expect };

export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startWebAppServer(serverOptions);
    await use(server);
    await server.stop();
  },

  async client({ server }, use) {
    await use(await server.signUp());
  },

  // Any uncaught error in the app fails the test.
  async page({ page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async openApp({ page, client }, use) {
    await use((path) => openSignedIn(page, client, path));
  },
});
