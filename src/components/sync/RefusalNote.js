import { ActionButton, AppText, ButtonRow, Callout, CopyButton } from '@components/common';
import { useTask } from '@hooks/useTask';
import { dismissChanges } from '@stores/jobs';

/** One job's refused taps: why, and the note that went with them, until the cleaner dismisses them. */
const RefusalNote = ({ title, changes }) => {
  const reasons = new Set(changes.map(({ refusal }) => refusal.message));
  const note = changes.flatMap(({ action }) => action.note ?? []).join('\n\n');
  const [dismiss, isBusy] = useTask(() => dismissChanges(changes.map(({ action }) => action.actionId)));
  return (
    <Callout tone="red" icon="error-outline" text={title}>
      {[...reasons].map((reason) => (
        <AppText key={reason} look="strong">
          {reason}
        </AppText>
      ))}
      {note !== '' && <AppText selectable>Your note: {note}</AppText>}
      <ButtonRow>
        {note !== '' && <CopyButton kind="outline" label="Copy note" text={note} doneText="Note copied" />}
        <ActionButton kind="outline" label="Dismiss" busy={isBusy} onPress={dismiss} />
      </ButtonRow>
    </Callout>
  );
};

export default RefusalNote;
