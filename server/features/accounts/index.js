import { eraseAccount } from './deletion.js';
import { sendConfirmationMail } from './linkMail.js';
import { deleteExpiredLinks } from './linkQueries.js';
import { accountRoutes } from './routes.js';
import { deleteExpiredSessions } from './sessionQueries.js';

async function deleteExpiredCredentials({ pool, clock }) {
  await deleteExpiredSessions(pool, clock.now());
  await deleteExpiredLinks(pool, clock.now());
}

export const accountsFeature = {
  routes: accountRoutes,
  jobs: { sendConfirmationMail, eraseAccount },
  sweeps: { deleteExpiredCredentials },
};
