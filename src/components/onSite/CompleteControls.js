import { useState } from 'react';
import { ActionButton } from '@components/common';
import { useSettled } from '@hooks/useSettled';
import { readNoteDraft } from '@stores/jobs';
import CompletePanel from './CompletePanel';
import RunningTime from './RunningTime';

const CompleteControls = ({ job }) => {
  // The draft is read before the sheet opens, so it can never land on top of typing. Null while shut.
  const [draft, setDraft] = useState(null);
  // This button takes the place of Start job.
  const isSettled = useSettled();
  const open = async () => setDraft(await readNoteDraft(job.id));
  return (
    <>
      <RunningTime job={job} />
      <ActionButton tall icon="check" label="Complete job" held={!isSettled} onPress={open} />
      {draft !== null && <CompletePanel job={job} draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
};

export default CompleteControls;
