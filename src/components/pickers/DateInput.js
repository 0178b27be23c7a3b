import { fromLocalDay, longDateText, toLocalDay } from '@utils/dateWords';
import NativePicker from './NativePicker';

/** `value` and `min` are YYYY-MM-DD. */
const DateInput = ({ label, value, min, onChange }) => (
  <NativePicker
    mode="date"
    label={label}
    text={longDateText(value)}
    value={toLocalDay(value)}
    minimumDate={toLocalDay(min)}
    onPick={(picked) => onChange(fromLocalDay(picked))}
  />
);

export default DateInput;
