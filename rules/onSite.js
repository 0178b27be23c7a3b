import { startOpensAt } from './jobStates.js';
import { momentText, timeText } from './time.js';

const refuse = (code, message) => ({ refusal: { code, message } });

const judgeStart = (job, at) => {
  const { status, cancelledAt, utcOffsetMin } = job;
  if (status === 'in_progress' || status === 'completed') return { changes: {} };
  if (status !== 'accepted' && status !== 'cancelled') {
    return refuse('wrong_status', 'Only an accepted job can be started.');
  }
  // Between a start and a cancellation the earlier one wins, whichever reached the server first.
  if (status === 'cancelled' && cancelledAt <= at) {
    const cancelled = momentText(cancelledAt, at, utcOffsetMin);
    return refuse(
      'cancelled',
      `Cancelled at ${cancelled}, before you started at ${timeText(at, utcOffsetMin)}.`,
    );
  }
  const opensAt = startOpensAt(job.startAt);
  if (at < opensAt) {
    const opens = momentText(opensAt, at, utcOffsetMin);
    return refuse(
      'too_early',
      `Start opens at ${opens}, and you tapped it at ${timeText(at, utcOffsetMin)}.`,
    );
  }
  return { changes: { status: 'in_progress', startedAt: at } };
};

const judgeComplete = (job, { at, startedAt, note }) => {
  const noteChange = note && !job.completionNote ? { completionNote: note } : {};
  const finish = (began) => ({
    changes: { status: 'completed', startedAt: began, completedAt: Math.max(at, began), ...noteChange },
  });
  if (job.status === 'completed') return { changes: noteChange };
  if (job.status === 'in_progress') return finish(job.startedAt);
  if (startedAt !== null) {
    const start = judgeStart(job, startedAt);
    return start.refusal ? start : finish(startedAt);
  }
  if (job.status === 'accepted') return refuse('not_started', 'Start this job before completing it.');
  if (job.status === 'cancelled') return refuse('cancelled', 'The customer cancelled this job.');
  return refuse('wrong_status', 'Only a job in progress can be completed.');
};

/**
 * What a Start or Complete tap does to a job: `{ changes }`, empty when the step was already done, or
 * `{ refusal: { code, message } }`. Times are milliseconds, or null. The server applies the verdict; the
 * phone uses it to show waiting taps.
 */
export const judgeTap = (job, tap) =>
  tap.kind === 'start' ? judgeStart(job, tap.at) : judgeComplete(job, tap);
