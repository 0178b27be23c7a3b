import { useState } from 'react';
import { moneyText } from '#rules/money.js';
import { noteProblem } from '#rules/text.js';
import { ActionButton, AmountRow, AppText, Field, FieldProblem } from '@components/common';
import { BottomPanel, PanelInput } from '@components/overlays';
import { useSettled } from '@hooks/useSettled';
import { useTap } from '@hooks/useTap';
import { completeJob, keepNoteDraft } from '@stores/jobs';

/** The second tap, which guards against charging a customer by accident. */
const CompletePanel = ({ job, draft, onClose }) => {
  const [note, setNote] = useState(draft);
  const { tap, problem } = useTap(() => completeJob(job.id, note));
  // Mark complete slides in under the thumb that just tapped Complete job.
  const isSettled = useSettled();
  const noteError = noteProblem(note);

  const edit = (text) => {
    setNote(text);
    keepNoteDraft(job.id, text);
  };

  return (
    <BottomPanel title="Finished here?" onClose={onClose}>
      <Field
        Input={PanelInput}
        multiline
        label="Note (optional)"
        value={note}
        error={noteError}
        onChangeText={edit}
      />
      <AmountRow look="heading" label="Your payout" amount={moneyText(job.payout, job.currency)} />
      <AppText look="detail" muted>
        This charges {job.customerFirstName}, who does not see your note. It works with no signal.
      </AppText>
      <FieldProblem text={problem} />
      <ActionButton
        tall
        icon="check"
        label="Mark complete"
        disabled={Boolean(noteError)}
        held={!isSettled}
        onPress={tap}
      />
      <ActionButton tall kind="plain" label="Not yet" held={!isSettled} onPress={onClose} />
    </BottomPanel>
  );
};

export default CompletePanel;
