import { z } from 'zod';
import { reasonField } from '#rules/profileFields.js';
import { ActionButton, Field } from '@components/common';
import { BottomPanel, PanelInput } from '@components/overlays';
import { useForm } from '@hooks/useForm';
import { declineJob } from '@stores/jobs';

const schema = z.object({ reason: reasonField });

const ReasonPanel = ({ job, onDone, onClose }) => {
  const form = useForm({
    initial: { reason: job.declineReason ?? '' },
    schema,
    save: async ({ reason }) => {
      if (reason) await declineJob(job.id, reason);
      onDone();
    },
  });
  return (
    <BottomPanel title="Request declined" isHoldingInput={form.isDirty} onClose={onClose}>
      <Field
        Input={PanelInput}
        multiline
        label="Reason (optional)"
        hint="The customer can read this."
        {...form.field('reason')}
      />
      <ActionButton label="Done" busy={form.isBusy} onPress={form.submit} />
    </BottomPanel>
  );
};

export default ReasonPanel;
