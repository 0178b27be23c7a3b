import ActionButton from './ActionButton';
import FieldProblem from './FieldProblem';

/** A form's button. The field at fault may be scrolled out of sight, so its `problem` is named here too. */
const SubmitButton = ({
  form,
  label,
  problem = Object.keys(form.errors).length > 0 && 'Check the fields marked in red.',
}) => (
  <>
    <FieldProblem text={problem} />
    <ActionButton label={label} busy={form.isBusy} onPress={form.submit} />
  </>
);

export default SubmitButton;
