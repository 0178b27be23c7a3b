import { isIP } from 'node:net';
import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const hasTwoDecimals = (currency) =>
  Intl.supportedValuesOf('currency').includes(currency) &&
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2;

const isNetwork = (text) => {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const mostBits = { 4: 32, 6: 128 }[isIP(address)];
  return NAMED_NETWORKS.includes(text) || (Number(bits) >= 1 && Number(bits) <= mostBits);
};

const urlWith = (protocol) => z.url({ protocol, hostname: /./ });

// Each is a schema, and what to tell an operator who left it out or got it wrong.
const SETTINGS = {
  DATABASE_URL: [
    z.string().regex(/^(sqlite:(?!:memory:)\S|postgres(ql)?:\/\/)/),
    'sqlite:PATH or postgres://USER:PASSWORD@HOST/DATABASE',
  ],
  PUBLIC_URL: [
    urlWith(/^https?$/)
      .regex(/^[^?#]+$/)
      .transform((url) => url.replace(/\/+$/, '')),
    'the address that phones use, like https://jobs.example.com',
  ],
  SMTP_URL: [
    // An unescaped / ? or # in the password would turn the user name into the host.
    urlWith(/^smtps?$/).regex(/^\w+:\/\/[^/?#]+\/?(\?[^@#]*)?$/),
    'smtp://USER:PASSWORD@HOST:587 or smtps://…:465, with the password percent-encoded',
  ],
  MAIL_FROM: [
    z.string().regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/),
    'the sender, like Cleaner Jobs <codes@example.com>',
  ],
  PAYMENTS: [z.string(), 'the path of your payment module, or "sandbox" to move no real money'],
  PLACES_FILE: [z.string(), 'the path of your CSV place list, or "sample" for the demo’s short list'],
  CURRENCY: [
    z.string().toUpperCase().refine(hasTwoDecimals).default('AUD'),
    'the code of a currency with two decimals, like AUD',
  ],
  CUSTOMER_KEY: [
    z
      .string()
      .regex(/^[!-~]{32,}$/)
      .nullable()
      .default(null),
    'at least 32 characters, with no spaces',
  ],
  RELAY_NUMBER: [
    z
      .string()
      .transform((typed) => typed.replace(/[\s.-]/g, ''))
      .pipe(z.e164())
      .nullable()
      .default(null),
    'an international number, like +61 2 5550 0142',
  ],
  HOST: [z.string().default('127.0.0.1'), 'the address to listen on'],
  PORT: [z.coerce.number().int().min(0).max(65535).default(4000), 'a number up to 65535'],
  TRUST_PROXY: [
    z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .refine((networks) => networks.every(isNetwork))
      .default(['loopback']),
    'your proxies’ addresses or ranges, like 10.0.0.0/8, 192.168.1.5',
  ],
  RATE_LIMIT_FACTOR: [
    z.coerce.number().positive().max(1_000_000).default(1),
    'a number above 0, up to 1000000',
  ],
  LOG_LEVEL: [
    z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).default('info'),
    `one of ${LOG_LEVELS.join(', ')}`,
  ],
};

/**
 * Reads the settings called `names` and gathers every problem, so that one failed start shows them all.
 * No problem quotes a setting, since it may hold a password.
 */
export const readSettings = (env, names = Object.keys(SETTINGS)) => {
  const values = {};
  const problems = [];
  for (const name of names) {
    const [schema, wanted] = SETTINGS[name];
    const typed = env[name]?.trim() || undefined;
    const { success, data } = schema.safeParse(typed);
    if (success) values[name] = data;
    else problems.push(`${name} is ${typed ? 'not valid' : 'missing'}. Give ${wanted}.`);
  }

  /** Gives what `open(value)` makes of a sound setting, and notes a failure as that setting's problem. */
  const use = async (name, open) => {
    try {
      return name in values ? await open(values[name]) : undefined;
    } catch (error) {
      problems.push(`${name}: ${error.message || error.code}`);
      return undefined;
    }
  };

  const requireSound = () => {
    if (problems.length > 0) throw new Error(['Check these settings:', ...problems].join('\n  - '));
  };

  return { values, use, requireSound };
};
