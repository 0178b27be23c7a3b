import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { bodyOf, itemsOf, openMarket, problemsOf, refusalOf } from '#testing/openMarket.js';
import { NINE_AM } from '#testing/testServer.js';

const openForReviews = async (t) => {
  const market = await openMarket(t);
  const { server, cleaner } = market;
  const rating = async () => {
    const { ratingAvg, ratingCount } = await bodyOf(cleaner.get('/profile'));
    return [ratingAvg, ratingCount];
  };
  const review = ({ id }, body) => server.customer.post(`/customer/jobs/${id}/review`, body);
  return { ...market, rating, review, finishedJob: () => cleaner.addJob({ status: 'completed' }) };
};

test('a review shows on its job and in the list, newest first, and moves the rating', async (t) => {
  const { server, cleaner, reread, rating, review, finishedJob } = await openForReviews(t);
  assert.deepEqual(await rating(), [0, 0]);
  for (const [order, stars] of [5, 5, 4].entries()) {
    await server.setClock(NINE_AM + order * MINUTE);
    const job = await finishedJob();
    await bodyOf(review(job, { rating: stars, text: `Visit ${order}` }));
    const reviewed = await reread(job);
    assert.deepEqual(
      [reviewed.review, reviewed.version],
      [{ rating: stars, text: `Visit ${order}` }, job.version + 1],
    );
  }
  assert.deepEqual(await rating(), [4.67, 3]);
  const texts = (await itemsOf(cleaner, '/reviews')).map(({ text }) => text);
  assert.deepEqual(texts, ['Visit 2', 'Visit 1', 'Visit 0']);
});

test('a review is of a completed job, with 1 to 5 stars and at most 1000 characters', async (t) => {
  const { cleaner, rating, review, finishedJob } = await openForReviews(t);
  for (const status of ['requested', 'accepted', 'in_progress', 'cancelled']) {
    const refusal = await refusalOf(review(await cleaner.addJob({ status }), { rating: 4 }));
    assert.deepEqual(refusal, [409, 'wrong_status', 'Only a completed job can be reviewed.']);
  }
  const job = await finishedJob();
  for (const stars of [0, 6, 4.5]) {
    assert.deepEqual(await problemsOf(review(job, { rating: stars, text: 'x'.repeat(1001) })), {
      rating: 'Give a whole rating, from 1 to 5.',
      text: 'Use at most 1000 characters (1 too many).',
    });
  }
  assert.deepEqual(await rating(), [0, 0]);
});

test('race: of two reviews of one job one is kept, and reviews of other jobs all count', async (t) => {
  const { rating, review, finishedJob } = await openForReviews(t);
  const jobs = [await finishedJob(), await finishedJob(), await finishedJob()];
  const replies = await Promise.all([...jobs, ...jobs].map((job) => refusalOf(review(job, { rating: 4 }))));
  assert.deepEqual(
    replies.filter(([status]) => status !== 200),
    Array(3).fill([409, 'already_reviewed', 'This job already has a review.']),
  );
  assert.deepEqual(await rating(), [4, 3]);
});
