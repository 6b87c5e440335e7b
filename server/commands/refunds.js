import { z } from 'zod';
import { systemClock as clock } from '../clock.js';
import { createPool } from '../db/pool.js';
import { buildOperatorReport, decideRefund } from '../features/purchases/operator.js';
import { createLogger } from '../logger.js';
import { loadSettingsOrExit } from '../settings.js';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['approve', 'deny']), z.guid()]),
]);

async function printReport(context) {
  const report = await buildOperatorReport(context);
  const sections = Object.entries(report).filter(([, rows]) => rows.length > 0);
  if (sections.length === 0) console.log('Nothing needs an operator.');
  for (const [title, rows] of sections) {
    console.log(title);
    console.table(rows);
  }
}

async function applyDecision(context, { refundId, decision }) {
  const result = await decideRefund(context, { refundId, decision });
  if (result?.isChanged) {
    console.log(`Refund ${refundId} is now ${result.state}.`);
    return;
  }
  const reason = result ? `its state is ${result.state}` : 'it does not exist';
  console.error(`Cannot ${decision} refund ${refundId}: ${reason}.`);
  process.exitCode = 1;
}

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run refunds -- list | approve ID | deny ID');
  process.exit(2);
}
const [action, refundId] = parsedArguments.data;

const settings = loadSettingsOrExit(['DATABASE_URL', 'LOG_LEVEL']);
const logger = createLogger({ level: settings.LOG_LEVEL });
const pool = createPool({ databaseUrl: settings.DATABASE_URL, logger });
try {
  if (action === 'list') {
    await printReport({ pool, clock });
  } else {
    await applyDecision({ pool, clock }, { refundId, decision: action });
  }
} finally {
  await pool.end();
}
