import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PROVIDER_METHODS } from '../providers/paymentContract.js';

export const SANDBOX = 'sandbox';

/** The provider made by the operator's module at `path`. */
export const loadPayments = async (path, env) => {
  const file = resolve(path);
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  const { default: create } = await import(pathToFileURL(file));
  if (typeof create !== 'function')
    throw new Error('The module’s default export must be a function that gives the provider.');
  const provider = await create({ env });
  const missing = PROVIDER_METHODS.filter((method) => typeof provider?.[method] !== 'function');
  if (missing.length > 0) throw new Error(`The provider lacks ${missing.join(', ')}.`);
  return provider;
};
