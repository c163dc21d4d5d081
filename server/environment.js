import { readEmail } from '../domain/typed.js';
import { DEFAULT_SETTINGS } from './settings.js';
import { UsageError } from './usageError.js';

const DEFAULT_PORT = 3000;

// A rule says what a value must be, and reads it or gives undefined.
const rule = (expected, read) => ({ expected, read });
const anyText = rule('text', (value) => value);
const matching = (pattern, expected) =>
  rule(expected, (value) => (pattern.test(value) ? value : undefined));
const whole = (min, max) =>
  rule(`a whole number from ${min} to ${max}`, (value) =>
    /^\d+$/.test(value) && value >= min && value <= max ? Number(value) : undefined,
  );
const urlLike = (pattern, expected, read = (value) => value) =>
  rule(expected, (value) => (pattern.test(value) && URL.canParse(value) ? read(value) : undefined));

const databaseUrl = matching(/^postgres(ql)?:\/\//, 'like postgres://user:password@host/database');
const webhookSecret = matching(/^whsec_\S+$/, 'a signing secret, whsec_…');

const COMMON_RULES = {
  PORT: whole(0, 65535),
  LOG_LEVEL: matching(/^(debug|info|warn|error|silent)$/, 'debug, info, warn, error or silent'),
};

const DEMO_RULES = { ...COMMON_RULES, DATA_DIR: anyText, DEMO_DATABASE_URL: databaseUrl };

const STRIPE_RULES = {
  STRIPE_SECRET_KEY: matching(/^[sr]k_(test|live)_\S+$/, 'a secret key, sk_… or rk_…'),
  STRIPE_PUBLISHABLE_KEY: matching(/^pk_(test|live)_\S+$/, 'a publishable key, pk_…'),
  STRIPE_WEBHOOK_SECRET: webhookSecret,
  STRIPE_ACCOUNT_WEBHOOK_SECRET: webhookSecret,
};

export const LIVE_RULES = {
  ...COMMON_RULES,
  ...STRIPE_RULES,
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: whole(3, 500),
  HOST: anyText,
  PUBLIC_URL: urlLike(
    /^https?:\/\/[^/?#@]+\/?$/i,
    'an address without a path, like https://parkering.example.no',
    (value) => new URL(value).origin,
  ),
  TRUST_PROXY: whole(0, 10),
  OAUTH_REDIRECT_URIS: rule('full addresses with commas between', (value) => {
    const uris = value.split(/\s*,\s*/);
    return uris.every((uri) => URL.canParse(uri) && !/[?#]/.test(uri)) ? uris : undefined;
  }),
  SMTP_URL: urlLike(/^smtps?:\/\//, 'like smtps://user:password@host'),
  MAIL_FROM: matching(/@/, 'an e-mail address, with or without a name'),
  OPERATOR_NAME: anyText,
  OPERATOR_EMAIL: rule('an e-mail address', (value) => readEmail(value).value),
  TILE_URL: matching(/^https?:\/\/[^/\s]+\/.*\{z\}/, 'like https://host/{z}/{x}/{y}.png'),
  TILE_CREDIT: anyText,
  KARTVERKET_URL: urlLike(/^https?:\/\//, 'a web address'),
};

/** Each group is set in full or not at all. */
const LIVE_GROUPS = [
  Object.keys(STRIPE_RULES),
  ['SMTP_URL', 'MAIL_FROM'],
  ['TILE_URL', 'TILE_CREDIT'],
];

/** Reads the variables, or names every fault at once. Values can be secret, so none is shown. */
function readVariables(env, rules, { required = [], groups = [] } = {}) {
  const given = (name) => env[name]?.trim();
  const values = {};
  const faults = required
    .filter((name) => !given(name))
    .map((name) => `${name} is missing; it must be ${rules[name].expected}`);
  for (const name of Object.keys(rules).filter(given)) {
    values[name] = rules[name].read(given(name));
    if (values[name] === undefined) faults.push(`${name} must be ${rules[name].expected}`);
  }
  for (const group of groups.filter((names) => names.some(given))) {
    const missing = group.filter((name) => !given(name));
    faults.push(...missing.map((name) => `${name} is missing; ${group.find(given)} needs it`));
  }
  if (faults.length > 0) throw new UsageError(['Check these settings:', ...faults].join('\n  '));
  return values;
}

export function readDemoEnvironment(env) {
  const values = readVariables(env, DEMO_RULES);
  return {
    port: values.PORT ?? DEFAULT_PORT,
    logLevel: values.LOG_LEVEL ?? 'warn',
    dataDir: values.DATA_DIR ?? '.data',
    databaseUrl: values.DEMO_DATABASE_URL,
  };
}

const liveSettings = (values, port) => ({
  ...DEFAULT_SETTINGS,
  payments: values.STRIPE_SECRET_KEY ? 'stripe' : 'off',
  stripe: {
    publishableKey: values.STRIPE_PUBLISHABLE_KEY ?? null,
    webhookSecret: values.STRIPE_WEBHOOK_SECRET ?? null,
    accountWebhookSecret: values.STRIPE_ACCOUNT_WEBHOOK_SECRET ?? null,
  },
  publicUrl: values.PUBLIC_URL ?? `http://127.0.0.1:${port}`,
  redirectUris: values.OAUTH_REDIRECT_URIS ?? [],
  trustProxy: values.TRUST_PROXY || false,
  tileUrl: values.TILE_URL ?? null,
  tileCredit: values.TILE_CREDIT ?? null,
  operator: { name: values.OPERATOR_NAME ?? null, email: values.OPERATOR_EMAIL ?? null },
});

/** What a deployment does without each of these. */
const WITHOUT = {
  PUBLIC_URL: 'sign-in on the web and links work on this machine only',
  STRIPE_SECRET_KEY: 'only free spaces can be listed',
  SMTP_URL: 'password reset goes through `naboplass reset-link`',
};

/** `test` or `live`, or undefined without keys. */
function stripeModeOf({ STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY }) {
  const [secret, publishable] = [STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY].map(
    (key) => key?.split('_')[1],
  );
  if (secret === publishable) return secret;
  throw new UsageError(
    'STRIPE_SECRET_KEY and STRIPE_PUBLISHABLE_KEY must both be test keys or both live keys.',
  );
}

export function readLiveEnvironment(env) {
  const values = readVariables(env, LIVE_RULES, {
    required: ['DATABASE_URL'],
    groups: LIVE_GROUPS,
  });
  const port = values.PORT ?? DEFAULT_PORT;
  return {
    port,
    host: values.HOST ?? '127.0.0.1',
    logLevel: values.LOG_LEVEL ?? 'info',
    databaseUrl: values.DATABASE_URL,
    poolSize: values.DATABASE_POOL_SIZE,
    stripeSecretKey: values.STRIPE_SECRET_KEY,
    stripeMode: stripeModeOf(values),
    mail: values.SMTP_URL && { url: values.SMTP_URL, from: values.MAIL_FROM },
    settings: liveSettings(values, port),
    notices: Object.keys(WITHOUT)
      .filter((name) => !values[name])
      .map((name) => `${name} is not set, so ${WITHOUT[name]}`),
  };
}
