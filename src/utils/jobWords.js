import { counted } from './counted.js';

export const STATUS_LOOKS = {
  requested: { label: 'New request', tone: 'amber', icon: 'mark-email-unread' },
  accepted: { label: 'Accepted', tone: 'indigo', icon: 'cleaning-services' },
  in_progress: { label: 'In progress', tone: 'blue', icon: 'timer' },
  completed: { label: 'Completed', tone: 'green', icon: 'task-alt' },
  cancelled: { label: 'Cancelled', tone: 'red', icon: 'event-busy' },
  declined: { label: 'Declined', tone: 'grey', icon: 'block' },
  expired: { label: 'Expired', tone: 'grey', icon: 'hourglass-disabled' },
};

export const RECURRENCE_NAMES = {
  none: 'One-off',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  monthly: 'Monthly',
};

export const ACTION_NAMES = { start: 'Start', complete: 'Complete' };

export const sizeText = ({ bedrooms, bathrooms, kitchens }) =>
  [counted(bedrooms, 'bedroom'), counted(bathrooms, 'bathroom'), counted(kitchens, 'kitchen')].join(' · ');

export const distanceText = (km) => `${km < 10 ? km.toFixed(1) : Math.round(km)} km`;

export const awaitsPayment = (job) =>
  job.status === 'completed' &&
  job.paymentStatus !== 'captured' &&
  (job.syncState ?? 'refused') === 'refused';

export const ratingText = ({ ratingAvg, ratingCount }) =>
  ratingCount > 0 ? `${ratingAvg.toFixed(1)} from ${counted(ratingCount, 'review')}` : 'None yet';
