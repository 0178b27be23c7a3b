export { default as ScheduleScreen } from './ScheduleScreen';
