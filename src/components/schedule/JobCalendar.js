import { useState } from 'react';
import { calendarDate, toMs } from '#rules/time.js';
import { AppText, SectionTitle } from '@components/common';
import { JobCard } from '@components/jobs';
import { useJobsWhileShown } from '@hooks/useJobsWhileShown';
import { useNow } from '@hooks/useNow';
import { useFresh, useRefetch } from '@hooks/useRefetch';
import { useToday } from '@hooks/useToday';
import { refreshJobs, upcomingJobs } from '@stores/jobs';
import { useBlockedDatesStore } from '@stores/schedule';
import { longDateText } from '@utils/dateWords';
import MonthGrid from './MonthGrid';

const dateOf = (job) => calendarDate(toMs(job.startAt), job.utcOffsetMin);

const JobCalendar = ({ onOpenJob }) => {
  const [now, today] = [useNow(), useToday()];
  const [chosen, setChosen] = useState(today);
  const blocked = useFresh(useBlockedDatesStore).data ?? [];
  const booked = upcomingJobs(useJobsWhileShown().jobs).filter(({ status }) => status !== 'cancelled');
  useRefetch(refreshJobs);

  const marks = {};
  const mark = (date, facts) => (marks[date] = { ...marks[date], ...facts });
  for (const date of booked.map(dateOf)) mark(date, { jobCount: (marks[date]?.jobCount ?? 0) + 1 });
  for (const { date } of blocked) mark(date, { isBlocked: true });
  mark(today, { isToday: true });
  mark(chosen, { isChosen: true });

  const onChosenDay = booked.filter((job) => dateOf(job) === chosen);
  return (
    <>
      <MonthGrid today={today} marks={marks} onChoose={setChosen} />
      <SectionTitle>{longDateText(chosen)}</SectionTitle>
      {onChosenDay.length === 0 && (
        <AppText muted>{marks[chosen].isBlocked ? 'You have blocked this date.' : 'Nothing booked.'}</AppText>
      )}
      {onChosenDay.map((job) => (
        <JobCard key={job.id} job={job} now={now} onOpen={onOpenJob} />
      ))}
    </>
  );
};

export default JobCalendar;
