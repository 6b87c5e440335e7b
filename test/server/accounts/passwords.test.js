import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../../dev/apiClient.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { generateEmail, TEST_PASSWORD } from '../../support/testServer.js';

const server = await setUpServer();

function signIn(email, password = TEST_PASSWORD) {
  return server.anonymous.post('/v1/auth/sign-in', { email, password });
}

test('sign-up returns a working token for a free account', async () => {
  const client = await server.signUp('new@example.com');
  const { user } = (await client.get('/v1/account')).body;
  assert.equal(user.email, 'new@example.com');
  assert.equal(user.plan, 'free');
});

test('sign-in ignores letter case and spaces around the email', async () => {
  await server.signUp('casey@example.com');
  assert.equal((await signIn('  Casey@Example.COM ')).status, 200);
});

test('a taken email is reported at its field', async () => {
  const { user } = await server.signUp();
  const response = await server.anonymous.post('/v1/auth/sign-up', {
    email: user.email.toUpperCase(),
    password: TEST_PASSWORD,
  });
  assert.equal(response.status, 409);
  assert.match(response.body.error.fields.email, /already has an account/);
});

test('invalid sign-up input names each field', async () => {
  const response = await server.anonymous.post('/v1/auth/sign-up', { email: 'x', password: 'y' });
  assert.equal(response.status, 422);
  assert.deepEqual(Object.keys(response.body.error.fields), ['email', 'password']);
});

test('a wrong password and an unknown email get the same refusal', async () => {
  const { user } = await server.signUp();
  const wrongPassword = await signIn(user.email, 'not the password');
  const unknownEmail = await signIn(generateEmail());
  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('the password is stored as an Argon2id hash', async () => {
  const { user } = await server.signUp();
  const { rows } = await server.pool.query('select password_hash from users where id = $1', [
    user.id,
  ]);
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
});

test('the session token is stored as its SHA-256 hash', async () => {
  const { token } = await server.signUp();
  const { rowCount } = await server.pool.query(
    `select from sessions where token_hash = sha256(convert_to($1, 'UTF8'))`,
    [token],
  );
  assert.equal(rowCount, 1);
});

test('sign-out ends the session', async () => {
  const client = await server.signUp();
  await client.post('/v1/auth/sign-out');
  assert.equal((await client.get('/v1/account')).status, 401);
});

test('changing the password requires the current one', async () => {
  const client = await server.signUp();
  const response = await client.put('/v1/account/password', { new_password: 'another password' });
  assert.deepEqual(Object.keys(response.body.error.fields), ['current_password']);
});

test('changing the password ends the other sessions only', async () => {
  const client = await server.signUp();
  const { token } = (await signIn(client.user.email)).body;
  await client.put('/v1/account/password', {
    current_password: TEST_PASSWORD,
    new_password: 'another password',
  });
  assert.equal((await createApiClient({ url: server.url, token }).get('/v1/account')).status, 401);
  assert.equal((await client.get('/v1/account')).status, 200);
});

test('a session lasts 90 days', async () => {
  const client = await server.signUp();
  await server.advanceClock(89 * DAY_SECONDS);
  assert.equal((await client.get('/v1/account')).status, 200);
  await server.advanceClock(DAY_SECONDS);
  assert.equal((await client.get('/v1/account')).status, 401);
});
