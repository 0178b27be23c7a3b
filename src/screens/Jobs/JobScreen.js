import { useCallback, useState } from 'react';
import { LAPSED_STATUSES } from '#rules/jobStates.js';
import { SECOND, toMs } from '#rules/time.js';
import { Callout, NotLoaded } from '@components/common';
import { CardStack, ScreenFrame } from '@components/containers';
import {
  CancellationNote,
  ContactCard,
  DistanceFromMe,
  JobSummary,
  OutcomeCard,
  PlaceCard,
  PriceCard,
} from '@components/jobs';
import { CompleteControls, DismissControls, StartControls } from '@components/onSite';
import { RequestControls } from '@components/requests';
import { hasSyncLabel, RefusalNote, SyncLabel } from '@components/sync';
import { useNow } from '@hooks/useNow';
import { useRefetch } from '@hooks/useRefetch';
import { refetchJob, refusedChanges, shownStatus, useJobsStore } from '@stores/jobs';

const CONTROLS = {
  requested: RequestControls,
  declined: RequestControls,
  accepted: StartControls,
  in_progress: CompleteControls,
  cancelled: DismissControls,
};

const JobScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const job = useJobsStore(({ jobs }) => jobs.get(id));
  const changes = useJobsStore((state) => state.changes);
  const now = useNow(15 * SECOND, toMs(job?.expiresAt) ?? 0);
  const [problem, setProblem] = useState(null);
  const refetch = useCallback(() => refetchJob(id).then(() => setProblem(null), setProblem), [id]);
  useRefetch(refetch);

  if (!job) {
    return (
      <ScreenFrame title="Job details" onBack={navigation.goBack}>
        <NotLoaded problem={problem} onRetry={refetch} />
      </ScreenFrame>
    );
  }

  const status = shownStatus(job, now);
  const isRequest = status === 'requested' || LAPSED_STATUSES.includes(status);
  const refused = refusedChanges(changes).filter(({ action }) => action.jobId === id);
  const Controls = !job.dismissedAt && CONTROLS[status];
  const footer = (Controls || hasSyncLabel(job)) && (
    <>
      {hasSyncLabel(job) && <SyncLabel job={job} now={now} />}
      {Controls && <Controls job={job} onDone={navigation.goBack} />}
    </>
  );

  return (
    <ScreenFrame
      title={isRequest ? 'Request details' : 'Job details'}
      onBack={navigation.goBack}
      footer={footer}
    >
      <CardStack topNews={refused.length > 0 ? 'refused' : status}>
        {status === 'expired' && (
          <Callout tone="grey" text="This request ran out, so it can no longer be accepted." />
        )}
        {job.declineReason && <Callout tone="grey" text={`Your reason: ${job.declineReason}`} />}
        {refused.length > 0 && <RefusalNote title="This could not be recorded" changes={refused} />}
        {job.cancelledAt && refused.length === 0 && <CancellationNote job={job} now={now} />}
        {status === 'completed' && <OutcomeCard job={job} now={now} />}
        <JobSummary job={job} status={status} now={now} />
        <PlaceCard job={job} />
        {status === 'accepted' && <DistanceFromMe place={job} />}
        {job.address && <ContactCard job={job} />}
        <PriceCard job={job} />
      </CardStack>
    </ScreenFrame>
  );
};

export default JobScreen;
