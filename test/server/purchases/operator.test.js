import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildOperatorReport, decideRefund } from '../../../server/features/purchases/operator.js';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../../support/durations.js';
import { advanceToNextMorning, startPaidCheckout } from '../../support/purchases.js';
import { buyRefundableLabel } from '../../support/refunds.js';
import { setUpServer } from '../../support/setUpServer.js';

const COMMAND_PATH = fileURLToPath(new URL('../../../server/commands/refunds.js', import.meta.url));

const server = await setUpServer({ environment: { REFUND_HOLD_DAYS: '0' } });
const { faults } = server.standIns;

beforeEach(() => advanceToNextMorning(server));

function runCommand(...args) {
  const env = { DATABASE_URL: server.databaseUrl };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], { env });
}

async function findReportRow(title, { payment }) {
  const report = await buildOperatorReport(server.context);
  return report[title].find((row) => row.payment === payment.id);
}

/** USPS disputes a cancellation that arrives after the ship date. */
async function openDispute() {
  const checkout = await buyRefundableLabel(server);
  server.clock.advance(DAY_SECONDS);
  await checkout.requestRefund();
  return { ...checkout, refundId: (await findReportRow('Refunds', checkout)).id };
}

test('a disputed refund is not paid without the operator', async () => {
  const checkout = await openDispute();
  await server.advanceClock(30 * DAY_SECONDS);
  assert.equal((await checkout.readLabel()).refund.status, 'disputed');
  assert.equal(checkout.getRefundedCents(), 0);
});

test('`list` prints a disputed refund with its tracking number', async () => {
  const { refundId, label } = await openDispute();
  const { stdout } = await runCommand('list');
  assert.match(stdout, new RegExp(`${refundId}.*disputed.*${label.tracking_number}`));
});

test('`approve` lets the sweep pay a disputed refund', async () => {
  const checkout = await openDispute();
  await runCommand('approve', checkout.refundId);
  await server.advanceClock(0);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('a denial returns the label to its owner', async () => {
  const { refundId, readLabel } = await openDispute();
  await decideRefund(server.context, { refundId, decision: 'deny' });
  const label = await readLabel();
  assert.equal(label.status, 'ready');
  assert.equal(label.status_detail, 'refund_denied');
});

test('a denied refund cannot be approved', async () => {
  const { refundId } = await openDispute();
  await decideRefund(server.context, { refundId, decision: 'deny' });
  const result = await decideRefund(server.context, { refundId, decision: 'approve' });
  assert.deepEqual(result, { isChanged: false, state: 'denied' });
});

test('approving a bounced refund retries it at once', async () => {
  const checkout = await buyRefundableLabel(server);
  faults.add({ service: 'payments', operation: 'refund', mode: 'reject', times: 1 });
  await checkout.requestRefund();
  const { id: refundId, problem } = await findReportRow('Refunds', checkout);
  assert.equal(problem, 'bounced');
  await decideRefund(server.context, { refundId, decision: 'approve' });
  await server.advanceClock(0);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('the report lists an orphaned label that USPS would not cancel outright', async () => {
  const checkout = await startPaidCheckout(server);
  faults.add({ service: 'usps', operation: 'label', mode: 'lose-reply' });
  await server.advanceClock(MINUTE_SECONDS);
  await server.advanceClock(DAY_SECONDS);
  const [row] = (await buildOperatorReport(server.context))['Unrecovered postage'];
  assert.equal(row.problem, 'cancellation disputed');
  assert.equal(row.quoted_cents, checkout.purchase.amount_cents);
});

test('the report lists a purchase whose capture stays unknown', async () => {
  const checkout = await startPaidCheckout(server);
  faults.add({ service: 'payments', operation: 'capture', mode: 'fail' });
  await server.advanceClock(MINUTE_SECONDS);
  await server.advanceClock(HOUR_SECONDS);
  assert.equal((await findReportRow('Stalled purchases', checkout)).state, 'capturing');
});
