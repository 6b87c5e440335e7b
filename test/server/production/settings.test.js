import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { loadSettings } from '../../../server/settings.js';

const REQUIRED_SETTING_NAMES = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'SMTP_URL',
  'MAIL_FROM',
  'USPS_CLIENT_ID',
  'USPS_CLIENT_SECRET',
  'USPS_CRID',
  'USPS_MID',
  'USPS_ACCOUNT_NUMBER',
  'PAYMENTS_URL',
  'PAYMENTS_SECRET_KEY',
  'PAYMENTS_PUBLISHABLE_KEY',
  'PLUS_DISCOUNT_BASIS_POINTS',
  'PLUS_MONTHLY_CAP_CENTS',
  'TERMS_URL',
  'PRIVACY_URL',
];

test('npm start with no settings exits and names each missing one', () => {
  const { status, stderr } = spawnSync('npm', ['start'], {
    cwd: new URL('../../..', import.meta.url),
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/\w+(?= is missing)/g), REQUIRED_SETTING_NAMES);
});

test('an invalid setting is named without its value', () => {
  assert.throws(
    () => loadSettings({ SECRET_KEY: 'short-secret' }, ['SECRET_KEY']),
    ({ message }) => message.includes('SECRET_KEY is invalid') && !message.includes('short-secret'),
  );
});

test('a partly configured integration names its other settings', () => {
  assert.throws(() => loadSettings({ APPLE_BUNDLE_ID: 'com.example' }), /APPLE_APP_ID is missing/);
});
