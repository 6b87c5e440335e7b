import { requireSuccess } from '../../../dev/apiClient.js';
import { SENDER } from '../../../dev/sampleShipments.js';
import { queryRow } from '../../../server/db/queries.js';
import { generateEmail, TEST_PASSWORD } from '../testServer.js';

function getCredentials(client) {
  return { email: client.user.email, password: TEST_PASSWORD };
}

async function requestSignInMail(server) {
  const email = generateEmail();
  requireSuccess(await server.anonymous.post('/v1/auth/email-link', { email }));
  const { text } = server.standIns.mail.messages.findLast((message) => message.to === email);
  return { email, token: text.match(/token=(\S+)/)[1], code: text.match(/ (\d{6})$/m)[1] };
}

/** Returns a function that reverts a deletion whose jobs have not run. */
async function snapshotAccount(pool, userId) {
  const snapshot = await queryRow(
    pool,
    `select email, password_hash,
       (select json_agg(sessions)::text from sessions where user_id = $1) as sessions
     from users where id = $1`,
    [userId],
  );
  return async function restoreAccount() {
    await pool.query('update users set email = $2, password_hash = $3 where id = $1', [
      userId,
      snapshot.email,
      snapshot.password_hash,
    ]);
    await pool.query(
      'insert into sessions select * from json_populate_recordset(null::sessions, $1)',
      [snapshot.sessions],
    );
    await pool.query(
      `select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
       where task_identifier in ('eraseAccount', 'deletePaymentCustomer')`,
    );
  };
}

export const accountSamples = {
  'POST /v1/auth/sign-up': () => ({ body: { email: generateEmail(), password: TEST_PASSWORD } }),
  'POST /v1/auth/sign-in': ({ client }) => ({ body: getCredentials(client) }),
  'POST /v1/auth/email-link': () => ({ body: { email: generateEmail() } }),
  'GET /open/:appIndex/:screen': async ({ server }) => {
    const { token } = await requestSignInMail(server);
    return { params: { appIndex: '0', screen: 'email-link' }, query: { token } };
  },
  'POST /v1/auth/sign-in-with-link': async ({ server }) => {
    const { token } = await requestSignInMail(server);
    return { body: { token } };
  },
  'POST /v1/auth/sign-in-with-code': async ({ server }) => {
    const { email, code } = await requestSignInMail(server);
    return { body: { email, code } };
  },
  'POST /v1/auth/sign-out': async ({ client }) => {
    const { token } = requireSuccess(await client.post('/v1/auth/sign-in', getCredentials(client)));
    return { token };
  },
  'GET /v1/account': () => ({}),
  'PATCH /v1/account': () => ({
    body: { notify_delivery: true, send_shipping_notice: true, push_token: 'sample-push-token' },
  }),
  'DELETE /v1/account': async ({ server, client }) => ({
    undo: await snapshotAccount(server.pool, client.user.id),
  }),
  'PUT /v1/account/return-address': () => ({ body: SENDER }),
  'PUT /v1/account/password': () => ({
    body: { current_password: TEST_PASSWORD, new_password: TEST_PASSWORD },
  }),
};
