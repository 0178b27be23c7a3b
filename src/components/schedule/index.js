export { default as BlockedDates } from './BlockedDates';
export { default as HoursEditor } from './HoursEditor';
export { default as JobCalendar } from './JobCalendar';
export { default as SaveHours } from './SaveHours';
