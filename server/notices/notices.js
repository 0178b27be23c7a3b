import { randomUUID } from 'node:crypto';
import { DAY, dayText, timeText, toIso } from '#rules/time.js';
import { readPage } from '../db/readPage.js';

const NOTICE_LIFE = 30 * DAY;
const TITLES = { request: 'New request', cancellation: 'Job cancelled' };

/** Numbered by the cleaner's turn, so that a phone can tell which came after the last one it saw. */
export const addNotice = (trx, cleaner, notice) =>
  trx
    .insertInto('notices')
    .values({ id: randomUUID(), cleanerId: cleaner.id, turn: cleaner.turns, ...notice })
    .execute();

// A notice can show on a locked screen, so it names the suburb and never the address.
const presentNotice = ({ turn, suburb, startAt, utcOffsetMin, createdAt, ...notice }) => ({
  ...notice,
  sequence: turn,
  title: TITLES[notice.kind],
  body: `${suburb}, ${dayText(startAt, utcOffsetMin)} at ${timeText(startAt, utcOffsetMin)}`,
  createdAt: toIso(createdAt),
});

export const listNotices = ({ db }, cleanerId, page) => {
  const notices = db
    .selectFrom('notices')
    .innerJoin('jobs', 'jobs.id', 'notices.jobId')
    .selectAll('notices')
    .select(['suburb', 'startAt', 'utcOffsetMin'])
    .where('notices.cleanerId', '=', cleanerId);
  return readPage(notices, { table: 'notices', by: 'turn', ...page, present: presentNotice });
};

export const forgetOldNotices = ({ db, now }) =>
  db
    .deleteFrom('notices')
    .where('createdAt', '<', now() - NOTICE_LIFE)
    .execute();
