import { buildServer } from '../buildServer.js';
import { openDatabase } from '../db/openDatabase.js';
import { loadPlaces } from '../providers/places.js';
import { createSandboxPayments } from '../providers/sandboxPayments.js';
import { createSmtpMail } from '../providers/smtpMail.js';
import { keepSweeping } from '../sweep.js';
import { loadPayments, SANDBOX } from './loadPayments.js';
import { pinMoney } from './pinMoney.js';
import { privateLogger } from './privateLogger.js';
import { readSettings } from './settings.js';

const openParts = async (env) => {
  const { values, use, requireSound } = readSettings(env);
  const places = await use('PLACES_FILE', (file) => loadPlaces(file === 'sample' ? undefined : file));
  const mail = await use('SMTP_URL', (url) => createSmtpMail({ url, from: values.MAIL_FROM }));
  const provider = await use('PAYMENTS', (path) => (path === SANDBOX ? null : loadPayments(path, env)));
  // Opening the database migrates it, which a start that is bound to fail must not do.
  requireSound();

  const db = await use('DATABASE_URL', openDatabase);
  requireSound();
  const payments = values.PAYMENTS === SANDBOX ? createSandboxPayments({ db }) : provider;
  return { values, db, places, mail, payments };
};

/** The production server, set up by `env` and listening. Logs go to `logStream`, by default standard output. */
export const startServer = async (env, logStream) => {
  const { values, ...parts } = await openParts(env);
  const app = await buildServer({
    ...parts,
    logger: privateLogger(values.LOG_LEVEL, logStream),
    settings: {
      currency: values.CURRENCY,
      customerKey: values.CUSTOMER_KEY,
      relayNumber: values.RELAY_NUMBER,
      publicUrl: values.PUBLIC_URL,
      trustProxy: values.TRUST_PROXY,
      rateLimitFactor: values.RATE_LIMIT_FACTOR,
    },
  });
  keepSweeping(app);
  try {
    await pinMoney(parts.db, {
      currency: values.CURRENCY,
      payments: parts.payments.testMode ? 'test' : 'real',
    });
    await app.listen({ host: values.HOST, port: values.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  if (parts.payments.testMode) app.log.warn('payments are in test mode: no real money moves');
  // Signed-in cleaners need no mail, so a mail server that is down does not stop the start.
  app.context.chores.run('mail server check', parts.mail.verify);
  return app;
};
