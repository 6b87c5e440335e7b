import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createApiClient } from '../../../dev/apiClient.js';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { SENDER } from '../../../dev/sampleShipments.js';
import { setUpServer } from '../../support/setUpServer.js';
import { generateEmail, TEST_PASSWORD } from '../../support/testServer.js';

const server = await setUpServer();

function readLatestMail(email) {
  const { text } = server.standIns.mail.messages.findLast((message) => message.to === email);
  const url = new URL(text.match(/http\S+/)[0]);
  return { email, url, token: url.searchParams.get('token'), code: text.match(/: (\d{6})/)?.[1] };
}

async function requestMail(email = generateEmail(), headers = {}) {
  await server.anonymous.post('/v1/auth/email-link', { email }, headers);
  return readLatestMail(email);
}

const redeemLink = ({ token }, client = server.anonymous) =>
  client.post('/v1/auth/sign-in-with-link', { token });
const redeemCode = ({ email, code }) =>
  server.anonymous.post('/v1/auth/sign-in-with-code', { email, code });

async function signInByLink(email) {
  const { token } = (await redeemLink(await requestMail(email))).body;
  return createApiClient({ url: server.url, token });
}

test('a link creates a confirmed account with no password', async () => {
  const { user } = (await redeemLink(await requestMail())).body;
  assert.deepEqual([user.email_confirmed, user.has_password], [true, false]);
});

test('a link works once, even when opened twice at the same time', async () => {
  const mail = await requestMail();
  const responses = await Promise.all([redeemLink(mail), redeemLink(mail)]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 422]);
});

test('a code works as typed with a space', async () => {
  const mail = await requestMail();
  assert.equal((await redeemCode({ ...mail, code: mail.code.replace(/.../, '$& ') })).status, 200);
});

test('using the code also uses up the link', async () => {
  const mail = await requestMail();
  await redeemCode(mail);
  assert.equal((await redeemLink(mail)).status, 422);
});

test('the right code is refused after five wrong ones', async () => {
  const mail = await requestMail();
  const wrongCode = mail.code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => redeemCode({ ...mail, code: wrongCode })));
  assert.equal((await redeemCode(mail)).status, 422);
});

test('a link expires after 15 minutes', async () => {
  const mail = await requestMail();
  server.clock.advance(15 * 60);
  assert.equal((await redeemLink(mail)).status, 422);
});

test('a link forwards only to a configured app address', async () => {
  const { url, token } = await requestMail(generateEmail(), { 'X-App-Url': 'other-app://' });
  const page = await server.anonymous.get(`${url.pathname}${url.search}`);
  assert.ok(page.body.includes(`href="parcelwren://email-link?token=${token}"`));
});

test('a session opened by link can set a password without the old one', async () => {
  const client = await signInByLink(generateEmail());
  await client.put('/v1/account/password', { new_password: 'first password' });
  assert.equal(
    (await client.put('/v1/account/password', { new_password: 'second password' })).status,
    200,
  );
});

test('an hour after a link sign-in, the current password is needed again', async () => {
  const client = await signInByLink(generateEmail());
  await client.put('/v1/account/password', { new_password: 'first password' });
  server.clock.advance(3600);
  assert.equal(
    (await client.put('/v1/account/password', { new_password: 'second password' })).status,
    422,
  );
});

test('signing out keeps the push token of another device', async () => {
  const email = generateEmail();
  const [phone, tablet] = [await signInByLink(email), await signInByLink(email)];
  await phone.patch('/v1/account', { push_token: 'phone-token' });
  await tablet.post('/v1/auth/sign-out');
  assert.equal((await phone.get('/v1/account')).body.user.push_token, 'phone-token');
});

test('signing out clears that device’s push token', async () => {
  const email = generateEmail();
  const [phone, tablet] = [await signInByLink(email), await signInByLink(email)];
  await phone.patch('/v1/account', { push_token: 'phone-token' });
  await phone.post('/v1/auth/sign-out');
  assert.equal((await tablet.get('/v1/account')).body.user.push_token, null);
});

test('confirming from a signed-in session keeps the password', async () => {
  const client = await server.signUp();
  await server.runJobs();
  const { user } = (await redeemLink(readLatestMail(client.user.email), client)).body;
  assert.deepEqual([user.email_confirmed, user.has_password], [true, true]);
});

describe('when the owner of an unconfirmed email signs in by link', () => {
  test('the earlier session ends', async () => {
    const earlierClient = await server.signUp();
    await signInByLink(earlierClient.user.email);
    assert.equal((await earlierClient.get('/v1/account')).status, 401);
  });

  test('the earlier password stops working', async () => {
    const { email } = (await server.signUp()).user;
    await signInByLink(email);
    const response = await server.anonymous.post('/v1/auth/sign-in', {
      email,
      password: TEST_PASSWORD,
    });
    assert.equal(response.status, 401);
  });

  test('the return address is dropped', async () => {
    const earlierClient = await server.signUp();
    await earlierClient.put('/v1/account/return-address', SENDER);
    const ownerClient = await signInByLink(earlierClient.user.email);
    assert.equal((await ownerClient.get('/v1/account')).body.user.default_from_address, null);
  });

  test('saved cards are dropped', async () => {
    const earlierClient = await server.signUp();
    await buyLabel(earlierClient, {}, { saveCard: true });
    const ownerClient = await signInByLink(earlierClient.user.email);
    assert.deepEqual((await ownerClient.get('/v1/payment-methods')).body.payment_methods, []);
  });
});
