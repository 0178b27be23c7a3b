import { useState } from 'react';
import { SECOND, toMs } from '#rules/time.js';
import { ActionButton } from '@components/common';
import { useSettled } from '@hooks/useSettled';
import { readNoteDraft } from '@stores/jobs';
import { phone } from '@stores/phone';
import CompletePanel from './CompletePanel';
import RunningTime from './RunningTime';

const CompleteControls = ({ job }) => {
  // The draft is read before the sheet opens, so it can never land on top of typing. Null while shut.
  const [draft, setDraft] = useState(null);
  // This button takes the place of Start job, so the second half of a double tap would land on it.
  const [hasJustStarted] = useState(() => phone.clock.now() - toMs(job.startedAt) < SECOND);
  const isSettled = useSettled();
  const open = async () => setDraft(await readNoteDraft(job.id));
  return (
    <>
      <RunningTime job={job} />
      <ActionButton
        tall
        icon="check"
        label="Complete job"
        held={hasJustStarted && !isSettled}
        onPress={open}
      />
      {draft !== null && <CompletePanel job={job} draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
};

export default CompleteControls;
