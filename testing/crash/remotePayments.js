import { PROVIDER_METHODS } from '#server/providers/paymentContract.js';

/** A payment module for `serve` that asks the bank at BANK_URL. */
export default ({ env }) => {
  const ask = (method) => async (request) => {
    const reply = await fetch(`${env.BANK_URL}/${method}`, { method: 'POST', body: JSON.stringify(request) });
    return reply.json();
  };
  return { testMode: true, ...Object.fromEntries(PROVIDER_METHODS.map((method) => [method, ask(method)])) };
};
