import { unanswered } from '../ApiError.js';
import { USUAL_WAIT } from '../guardedAdapter.js';

const EXTRA_WAIT_PER_ACTION = 300;

// These calls are `quiet`: a success elsewhere wakes the queue, but the queue must not wake itself.
export const onSiteService = (client) => {
  const sendOne = async ({ jobId, kind, ...body }) => {
    const { actionId } = body;
    try {
      const job = await client.post(`/jobs/${encodeURIComponent(jobId)}/${kind}`, body, { quiet: true });
      return { actionId, outcome: 'applied', job };
    } catch (error) {
      if (!error.isRefusal) throw error;
      return { actionId, outcome: 'refused', code: error.code, message: error.message, job: error.job };
    }
  };

  const sendBacklog = async (actions) => {
    const waitMs = USUAL_WAIT + actions.length * EXTRA_WAIT_PER_ACTION;
    const { results } = await client.post('/job-actions', { actions }, { quiet: true, waitMs });
    const answersEach = actions.every(({ actionId }, index) => results?.[index]?.actionId === actionId);
    if (!answersEach) throw unanswered('The reply was incomplete.');
    return results;
  };

  /** Gives the results of the leading actions, in order: all of them, or at least the first. */
  const send = async (actions) => {
    if (actions.length === 1) return [await sendOne(actions[0])];
    try {
      return await sendBacklog(actions);
    } catch (error) {
      // A refusal of the whole batch does not say which action is at fault.
      if (error.isRefusal) return [await sendOne(actions[0])];
      throw error;
    }
  };

  return { send };
};
