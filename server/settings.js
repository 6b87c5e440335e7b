import { z } from 'zod';
import { RATE_LIMITS } from './http/rateLimits.js';

const text = z.string();
const integer = z.coerce.number().int().nonnegative();
const list = text.transform((value) => value.split(',').map((entry) => entry.trim()));
const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/$/, ''));

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: integer.max(65535).default(3000),
  PUBLIC_URL: baseUrl,
  APP_URLS: list.default(['parcelwren://']),
  SECRET_KEY: text.min(32),
  TRUSTED_PROXY_COUNT: integer.default(0),
  WEB_DIRECTORY: text.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),

  USPS_URL: baseUrl.default('https://apis.usps.com'),
  USPS_CLIENT_ID: text,
  USPS_CLIENT_SECRET: text,
  USPS_CRID: text,
  USPS_MID: text.regex(/^(\d{6}|\d{9})$/),
  USPS_ACCOUNT_NUMBER: text,
  USPS_WEBHOOK_SECRET: text.length(32).optional(),
  USPS_TRACKING_CALLS_PER_HOUR: integer.default(60),

  PAYMENTS_URL: baseUrl,
  PAYMENTS_PUBLIC_URL: baseUrl.optional(),
  PAYMENTS_SECRET_KEY: text,
  PAYMENTS_PUBLISHABLE_KEY: text.startsWith('pk_'),
  PAYMENTS_PROFILE_ID: text.optional(),
  DAILY_SPENDING_LIMIT_CENTS: integer.default(200_000),
  REFUND_WINDOW_DAYS: integer.max(30).default(28),
  REFUND_HOLD_DAYS: integer.default(14),

  PLUS_DISCOUNT_BASIS_POINTS: integer.max(9999),
  PLUS_MONTHLY_CAP_CENTS: integer,
  PLUS_PRODUCT_IDS: list.default(['plus_monthly', 'plus_yearly']),
  TERMS_URL: httpUrl,
  PRIVACY_URL: httpUrl,
  APPLE_BUNDLE_ID: text.optional(),
  APPLE_APP_ID: integer.optional(),
  GOOGLE_PACKAGE_NAME: text.optional(),
  GOOGLE_SERVICE_ACCOUNT_EMAIL: z.email().optional(),
  GOOGLE_SERVICE_ACCOUNT_KEY: text.optional(),
  GOOGLE_TOKEN_URL: httpUrl.default('https://oauth2.googleapis.com/token'),
  GOOGLE_PLAY_URL: baseUrl.default('https://androidpublisher.googleapis.com'),

  EBAY_CLIENT_ID: text.optional(),
  EBAY_CLIENT_SECRET: text.optional(),
  EBAY_RU_NAME: text.optional(),
  EBAY_VERIFICATION_TOKEN: text.regex(/^[\w-]{32,80}$/).optional(),
  EBAY_AUTH_URL: baseUrl.default('https://auth.ebay.com'),
  EBAY_API_URL: baseUrl.default('https://api.ebay.com'),
  EBAY_IDENTITY_URL: baseUrl.default('https://apiz.ebay.com'),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

// Each optional integration is configured completely or not at all.
const OPTIONAL_GROUPS = [
  ['APPLE_BUNDLE_ID', 'APPLE_APP_ID'],
  ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_EMAIL', 'GOOGLE_SERVICE_ACCOUNT_KEY'],
  ['EBAY_CLIENT_ID', 'EBAY_CLIENT_SECRET', 'EBAY_RU_NAME', 'EBAY_VERIFICATION_TOKEN'],
];

class SettingsError extends Error {
  name = 'SettingsError';

  constructor(problems) {
    super(['Invalid settings (see docs/settings.md):', ...problems].join('\n  '));
  }
}

function listIncompleteGroupNames(values) {
  return OPTIONAL_GROUPS.filter((group) => group.some((name) => name in values))
    .flat()
    .filter((name) => !(name in values));
}

/**
 * Validates environment variables. An empty variable counts as unset.
 *
 * @param {Record<string, string | undefined>} environment
 * @param {string[]} [names] The subset to read, for commands that need only some settings.
 * @throws {SettingsError} Names every missing or invalid setting, never its value.
 */
export function loadSettings(environment, names = SETTING_NAMES) {
  const values = Object.fromEntries(
    names.filter((name) => environment[name]).map((name) => [name, environment[name]]),
  );
  const schema = settingsSchema.pick(Object.fromEntries(names.map((name) => [name, true])));
  const result = schema.safeParse(values);
  const problems = [
    ...(result.error?.issues ?? []).map(({ path: [name], message }) =>
      name in values ? `${name} is invalid: ${message}` : `${name} is missing`,
    ),
    ...listIncompleteGroupNames(values).map((name) => `${name} is missing`),
  ];
  if (problems.length > 0) {
    throw new SettingsError(problems);
  }
  return { ...result.data, RATE_LIMITS };
}

/** `loadSettings` for entry points: prints the problems and exits with status 1. */
export function loadSettingsOrExit(names) {
  try {
    return loadSettings(process.env, names);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
