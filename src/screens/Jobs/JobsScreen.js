import { useCallback, useMemo, useState } from 'react';
import { ActionButton, BlankSlate, Callout, NotLoaded, SectionTitle } from '@components/common';
import { CardList, ScreenFrame, SegmentBar } from '@components/containers';
import { JobCard } from '@components/jobs';
import { useJobsWhileShown } from '@hooks/useJobsWhileShown';
import { useNow } from '@hooks/useNow';
import { useRefetch } from '@hooks/useRefetch';
import { useTask } from '@hooks/useTask';
import { loadOlderJobs, pendingRequests, refreshJobs, upcomingJobs, useJobsStore } from '@stores/jobs';
import { useNoticesStore } from '@stores/notices';
import { ROWS_OF } from './jobRows';

const BLANKS = {
  requests: { icon: 'inbox', title: 'No requests yet — make sure your profile is active' },
  upcoming: { icon: 'event-available', title: 'No upcoming jobs', hint: 'Jobs that you accept appear here.' },
  completed: {
    icon: 'task-alt',
    title: 'No completed jobs',
    hint: 'Finished work and its payout appear here.',
  },
};

const NOTICES_OFF = 'Notifications are off. Refresh manually for new requests.';

const rowType = (row) => (row.heading ? 'heading' : 'job');

const refreshOrComplain = async () => {
  await refreshJobs();
  const { fetchProblem } = useJobsStore.getState();
  if (fetchProblem) throw fetchProblem;
};

const JobsScreen = ({ navigation, route }) => {
  const { jobs, updatedAt, fetchProblem, hasOlder } = useJobsWhileShown();
  const areNoticesOff = useNoticesStore((state) => state.isDenied);
  const now = useNow();
  useRefetch(refreshJobs);
  const [refresh, isRefreshing] = useTask(refreshOrComplain);

  // It opens on the work at hand, and after that never moves by itself.
  const isLoaded = updatedAt !== null || jobs.size > 0;
  const [opening, setOpening] = useState(null);
  if (isLoaded && opening === null) setOpening(upcomingJobs(jobs).length > 0 ? 'upcoming' : 'requests');
  const segment = route.params?.segment ?? opening ?? 'requests';

  const rows = useMemo(() => ROWS_OF[segment](jobs, now), [segment, jobs, now]);
  const openJob = useCallback((id) => navigation.navigate('Job', { id }), [navigation]);

  const blank = (
    <BlankSlate {...BLANKS[segment]}>
      {segment === 'requests' && (
        <ActionButton
          role="link"
          kind="outline"
          label="Go to Profile"
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </BlankSlate>
  );

  return (
    <ScreenFrame title="Jobs" action={{ label: isRefreshing ? 'Refreshing…' : 'Refresh', onPress: refresh }}>
      <SegmentBar
        selected={segment}
        onSelect={(key) => navigation.setParams({ segment: key })}
        segments={[
          { key: 'requests', label: 'Requests', count: pendingRequests(jobs, now).length },
          { key: 'upcoming', label: 'Upcoming' },
          { key: 'completed', label: 'Completed' },
        ]}
      />
      <CardList
        key={segment}
        rows={rows}
        getItemType={rowType}
        renderRow={(row) =>
          row.heading ? (
            <SectionTitle>{row.heading}</SectionTitle>
          ) : (
            <JobCard job={row} now={now} onOpen={openJob} />
          )
        }
        header={areNoticesOff && <Callout tone="blue" icon="notifications-off" text={NOTICES_OFF} />}
        empty={isLoaded ? blank : <NotLoaded problem={fetchProblem} onRetry={refreshJobs} />}
        onRefresh={refreshOrComplain}
        onMore={segment === 'completed' && hasOlder ? loadOlderJobs : undefined}
      />
    </ScreenFrame>
  );
};

export default JobsScreen;
