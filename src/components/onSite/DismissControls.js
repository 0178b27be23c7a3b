import { ActionButton } from '@components/common';
import { useTask } from '@hooks/useTask';
import { dismissJob } from '@stores/jobs';

const DismissControls = ({ job, onDone }) => {
  const [dismiss, isBusy] = useTask(async () => {
    await dismissJob(job.id);
    onDone();
  });
  return <ActionButton kind="outline" label="Remove from Upcoming" busy={isBusy} onPress={dismiss} />;
};

export default DismissControls;
