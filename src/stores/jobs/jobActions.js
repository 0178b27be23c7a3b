import { currentWorkday } from '@stores/session';
import { askServer } from '@stores/phone';

export const refreshJobs = async () => currentWorkday()?.refreshJobs();
export const loadOlderJobs = () => askServer(() => currentWorkday().loadOlderJobs());
export const refetchJob = async (id) => currentWorkday()?.fetchJob((jobs) => jobs.read(id));
export const dismissJob = (id) => askServer(() => currentWorkday().fetchJob((jobs) => jobs.dismiss(id)));

export const startJob = (id) => currentWorkday().start(id);
export const completeJob = (id, note) => currentWorkday().complete(id, note);
export const readNoteDraft = (id) => currentWorkday().drafts.read(id);
export const keepNoteDraft = (id, note) => currentWorkday().drafts.keep(id, note);
export const dismissChanges = (actionIds) => currentWorkday().dismissChanges(actionIds);
