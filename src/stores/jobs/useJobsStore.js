import { create } from 'zustand';

export const NO_JOBS = {
  jobs: new Map(),
  changes: [],
  damagedIds: [],
  appliedBatches: 0,
  updatedAt: null,
  fetchProblem: null,
  hasOlder: false,
};

/** The signed-in cleaner's jobs with waiting changes laid over them. `stores/phone` keeps it up to date. */
export const useJobsStore = create(() => NO_JOBS);
