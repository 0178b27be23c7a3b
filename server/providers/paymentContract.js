import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const PROVIDER_METHODS = [
  'authorize',
  'capture',
  'release',
  'payout',
  'startOnboarding',
  'accountStatus',
];

const AMOUNT = 1500;
const RETURN_URL = 'https://example.com/payout/return?client=web';

const answers = async (asking, ...allowed) => {
  const answer = await asking;
  assert.ok(
    allowed.includes(answer?.status),
    `Expected the status ${allowed.join(' or ')}, but got ${answer?.status}.`,
  );
  return answer;
};

/** What the server relies on, as `{ sentence: check }`. Each check throws if `provider` breaks it. */
export const paymentContract = (provider, currency) => {
  const { testData } = provider;
  const money = { amount: AMOUNT, currency };

  const newJob = (customerId = testData.customerId) => {
    const [jobId, holdKey] = [randomUUID(), `hold:${randomUUID()}`];
    return {
      authorize: () => provider.authorize({ holdKey, jobId, customerId, ...money }),
      capture: (attempt = 0) =>
        provider.capture({ key: `capture:${jobId}:${attempt}`, holdKey, jobId, ...money }),
      release: () => provider.release({ holdKey }),
    };
  };
  const heldJob = async () => {
    const job = newJob();
    await answers(job.authorize(), 'authorized');
    return job;
  };
  const onboard = (accountId) =>
    answers(
      provider.startOnboarding({ cleanerId: randomUUID(), accountId, returnUrl: RETURN_URL }),
      'started',
    );

  return {
    'a hold asked for twice is one hold, which is captured once': async () => {
      const job = await heldJob();
      await answers(job.authorize(), 'authorized');
      await answers(job.capture(), 'captured');
      await answers(job.capture(1), 'no_hold');
    },
    'a customer who cannot pay is declined, each time': async () => {
      const job = newJob(testData.decliningCustomerId);
      await answers(job.authorize(), 'declined');
      await answers(job.authorize(), 'declined');
    },
    'a capture repeated with its key gives the first answer': async () => {
      const job = await heldJob();
      await answers(job.capture(), 'captured');
      await answers(job.capture(), 'captured');
    },
    'captures that race with one key never say that nothing was charged': async () => {
      const job = await heldJob();
      const raced = await Promise.allSettled([job.capture(), job.capture(), job.capture()]);
      // A throw means "ask again", which is safe.
      for (const { status, value } of raced) if (status === 'fulfilled') await answers(value, 'captured');
      await answers(job.capture(), 'captured');
    },
    'a released hold can be released again, but not captured': async () => {
      const job = await heldJob();
      await answers(job.release(), 'released');
      await answers(job.release(), 'released');
      await answers(job.capture(), 'no_hold');
    },
    'a hold that was never made counts as released, and cannot be captured': async () => {
      await answers(newJob().release(), 'released');
      await answers(newJob().capture(), 'no_hold');
    },
    'a payout is one payout for each key': async () => {
      const send = (key) =>
        answers(provider.payout({ key, accountId: testData.readyAccountId, ...money }), 'paid', 'processing');
      const key = `payout:${randomUUID()}`;
      const { reference } = await send(key);
      assert.equal(typeof reference, 'string', 'A payout needs a reference.');
      assert.equal((await send(key)).reference, reference, 'The same key made a second payout.');
      assert.notEqual(
        (await send(`payout:${randomUUID()}`)).reference,
        reference,
        'A new key made no payout.',
      );
    },
    'onboarding gives a web page and an account that is not yet ready': async () => {
      const { accountId, url } = await onboard();
      assert.equal(typeof accountId, 'string', 'Onboarding needs an accountId.');
      assert.match(url, /^https?:\/\//, 'Onboarding needs a web address.');
      await answers(provider.accountStatus({ accountId }), 'incomplete');
    },
    'onboarding again keeps the account': async () => {
      const { accountId } = await onboard();
      assert.equal((await onboard(accountId)).accountId, accountId, 'A second account was made.');
    },
  };
};
