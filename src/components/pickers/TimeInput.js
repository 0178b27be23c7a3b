import { minutesText } from '#rules/time.js';
import NativePicker from './NativePicker';

// A day on which no country changes its clocks, so that every time of day exists.
const onPlainDay = (minutes) => new Date(2024, 0, 10, Math.floor(minutes / 60), minutes % 60);

/** `value` is minutes from midnight. */
const TimeInput = ({ label, value, onChange }) => (
  <NativePicker
    mode="time"
    label={label}
    text={minutesText(value)}
    value={onPlainDay(value)}
    onPick={(picked) => onChange(picked.getHours() * 60 + picked.getMinutes())}
  />
);

export default TimeInput;
