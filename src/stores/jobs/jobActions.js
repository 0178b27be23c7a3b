import { currentWorkday } from '@stores/session';
import { askServer } from '@stores/phone';

const UNSURE = 'No answer, so this may not be accepted. Check it again when you have signal.';

export const refreshJobs = async () => currentWorkday()?.refreshJobs();
export const loadOlderJobs = () => askServer(() => currentWorkday().loadOlderJobs());
export const refetchJob = async (id) => currentWorkday()?.fetchJob((jobs) => jobs.read(id));
export const dismissJob = (id) => askServer(() => currentWorkday().fetchJob((jobs) => jobs.dismiss(id)));

export const acceptJob = (id) =>
  askServer(async () => {
    try {
      await currentWorkday().fetchJob((jobs) => jobs.accept(id));
    } catch (problem) {
      // With no answer the job may be booked all the same, and the cleaner must not be told otherwise.
      const job =
        problem.isUnanswered && (await refetchJob(id).catch(() => Promise.reject(new Error(UNSURE))));
      if (job?.status !== 'accepted') throw problem;
    }
  });
export const declineJob = (id, reason) =>
  askServer(() => currentWorkday().fetchJob((jobs) => jobs.decline(id, reason)));

export const startJob = (id) => currentWorkday().start(id);
export const completeJob = (id, note) => currentWorkday().complete(id, note);
export const readNoteDraft = (id) => currentWorkday().drafts.read(id);
export const keepNoteDraft = (id, note) => currentWorkday().drafts.keep(id, note);
export const dismissChanges = (actionIds) => currentWorkday().dismissChanges(actionIds);
