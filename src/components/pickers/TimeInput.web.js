import { END_OF_DAY } from '#rules/scheduleFields.js';
import { minutesText } from '#rules/time.js';
import BrowserInput from './BrowserInput.web';

const TimeInput = ({ label, value, onChange }) => (
  <BrowserInput
    type="time"
    label={label}
    value={minutesText(value % END_OF_DAY).padStart(5, '0')}
    onPick={(text) => onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))}
  />
);

export default TimeInput;
