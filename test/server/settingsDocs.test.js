import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SETTING_NAMES } from '../../server/settings.js';

test('docs/settings.md names every setting', () => {
  const page = readFileSync(new URL('../../docs/settings.md', import.meta.url), 'utf8');
  assert.deepEqual(
    SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``)),
    [],
  );
});
