import { describe, test } from 'node:test';
import noop from 'lodash/noop.js';
import { createApi } from '../../services/api/index.js';
import { confirmPayment } from '../../services/cardPayment.js';
import { ACCOUNT_CASES } from '../support/apiContract/accounts.js';
import { LABEL_CASES } from '../support/apiContract/labels.js';
import { ORDER_CASES } from '../support/apiContract/orders.js';
import { PLAN_CASES } from '../support/apiContract/plans.js';
import { PURCHASE_CASES } from '../support/apiContract/purchases.js';
import { signUpThrough } from '../support/apiDriver.js';
import { createFakeApi } from '../support/fakeApi/index.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const CASES = {
  ...ACCOUNT_CASES,
  ...PURCHASE_CASES,
  ...LABEL_CASES,
  ...PLAN_CASES,
  ...ORDER_CASES,
};

const DRIVER_FACTORIES = {
  'the app client on the real server': () => ({
    api: createApi({ apiUrl: server.url, appUrl: 'parcelwren://', onUnreachable: noop }),
    confirmPayment,
  }),
  'the fake API': createFakeApi,
};

for (const [driverName, createDriver] of Object.entries(DRIVER_FACTORIES)) {
  describe(driverName, () => {
    for (const [title, runCase] of Object.entries(CASES)) {
      test(title, async () => {
        const driver = createDriver();
        await signUpThrough(driver);
        await runCase(driver);
      });
    }
  });
}
