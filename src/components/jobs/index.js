export { default as CancellationNote } from './CancellationNote';
export { default as ContactCard } from './ContactCard';
export { default as DistanceFromMe } from './DistanceFromMe';
export { default as JobCard } from './JobCard';
export { default as JobSummary } from './JobSummary';
export { default as OutcomeCard } from './OutcomeCard';
export { default as PlaceCard } from './PlaceCard';
export { default as PriceCard } from './PriceCard';
