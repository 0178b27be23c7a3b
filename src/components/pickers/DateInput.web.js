import BrowserInput from './BrowserInput.web';

const DateInput = ({ onChange, ...input }) => <BrowserInput type="date" onPick={onChange} {...input} />;

export default DateInput;
