import sum from 'lodash/sum.js';
import throttle from 'lodash/throttle.js';
import { migrateDatabase } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { importRecords } from '../features/addresses/import/importRecords.js';
import { readAddressFile } from '../features/addresses/import/readAddressFile.js';
import { createLogger } from '../logger.js';
import { loadSettingsOrExit } from '../settings.js';

const USAGE = `Usage: npm run import:addresses -- FILE...
Each FILE is OpenAddresses CSV or GeoJSON lines, or National Address Database text, gzipped or not.`;
const PROGRESS_INTERVAL_MS = 2000;

function formatCount(count) {
  return count.toLocaleString('en-US');
}

function formatSummary({ rowCount, addressCount, unitCount, skippedCounts }) {
  return [
    `${formatCount(rowCount)} rows read`,
    `${formatCount(addressCount)} new addresses`,
    `${formatCount(unitCount)} new units`,
    `${formatCount(sum(Object.values(skippedCounts)))} rows skipped`,
  ].join(', ');
}

/** Reports a failure and sets the exit code instead of throwing, so that later files still load. */
async function importFile(pool, filePath) {
  console.log(`Importing ${filePath}`);
  const printProgress = (summary) => console.log(`  ... ${formatSummary(summary)}`);
  const onProgress = throttle(printProgress, PROGRESS_INTERVAL_MS, { leading: false });
  try {
    const summary = await importRecords(pool, readAddressFile(filePath), { onProgress });
    console.log(`  Done: ${formatSummary(summary)}`);
    for (const reason of Object.keys(summary.skippedCounts).sort()) {
      console.log(`    ${formatCount(summary.skippedCounts[reason])} skipped: ${reason}`);
    }
  } catch (error) {
    console.error(`Import of ${filePath} failed: ${error.message}`);
    process.exitCode = 1;
  } finally {
    onProgress.cancel();
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0 || filePaths.includes('--help')) {
  console.error(USAGE);
  process.exit(2);
}

const settings = loadSettingsOrExit(['DATABASE_URL']);
const logger = createLogger({ level: 'warn' });
const pool = createPool({ databaseUrl: settings.DATABASE_URL, logger });
try {
  await migrateDatabase({ pool, logger });
  for (const filePath of filePaths) {
    await importFile(pool, filePath);
  }
} catch (error) {
  console.error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  process.exitCode = 1;
} finally {
  await pool.end();
}
