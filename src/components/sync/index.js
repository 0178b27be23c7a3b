export { default as ConnectionBanner } from './ConnectionBanner';
export { default as RefusalNote } from './RefusalNote';
export { default as SyncLabel, hasSyncLabel } from './SyncLabel';
