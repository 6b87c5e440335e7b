import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runExpoExport } from '../support/webApp.js';

const outputDirectory = path.resolve(process.env.PRODUCTION_BUILD_DIRECTORY ?? 'dist');
// Hermes bytecode is skipped because its compiler does not ship for every processor.
runExpoExport([
  '--platform',
  'all',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

/** The path of every module in a platform's bundles, from the repository root. */
function listBundledModules(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android', 'web']) {
  const modulePaths = listBundledModules(platform);

  test(`the ${platform} bundle holds the app`, () => {
    assert.ok(modulePaths.includes('/app/AppShell.js'));
  });

  test(`the ${platform} bundle holds nothing from dev/, test/, bench/ or server/`, () => {
    assert.deepEqual(
      modulePaths.filter((modulePath) => /^\/(dev|test|bench|server)\//.test(modulePath)),
      [],
    );
  });

  test(`the ${platform} bundle ${platform === 'ios' ? 'holds' : 'omits'} the wallet library`, () => {
    const hasWallet = modulePaths.some((modulePath) =>
      modulePath.includes('react-native-payments'),
    );
    assert.equal(hasWallet, platform === 'ios');
  });
}
