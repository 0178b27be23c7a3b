export { default as DateInput } from './DateInput';
export { default as TimeInput } from './TimeInput';
