export * from './jobActions';
export * from './jobLists';
export * from './useJobsStore';
