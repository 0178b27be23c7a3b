import { useState } from 'react';
import {
  ActionButton,
  AppText,
  BlankSlate,
  Callout,
  Card,
  FieldProblem,
  GlyphButton,
  MenuRow,
  RowGroup,
} from '@components/common';
import { DateInput } from '@components/pickers';
import { useTask } from '@hooks/useTask';
import { useToday } from '@hooks/useToday';
import { useBlockedDatesStore } from '@stores/schedule';
import { counted } from '@utils/counted';
import { longDateText } from '@utils/dateWords';

const BlockedRow = ({ id, date }) => {
  const [remove] = useTask(() => useBlockedDatesStore.remove(id));
  const title = longDateText(date);
  return (
    <MenuRow
      icon="event-busy"
      tone="grey"
      title={title}
      end={<GlyphButton icon="delete-outline" label={`Remove ${title}`} onPress={remove} />}
    />
  );
};

const BlockedDates = ({ records }) => {
  const today = useToday();
  const [date, setDate] = useState(today);
  const [lastBlocked, setLastBlocked] = useState(null);
  const [block, isBusy] = useTask(async () =>
    setLastBlocked(await useBlockedDatesStore.save(null, { date })),
  );
  const ahead = records.filter((record) => record.date >= today).sort((a, b) => a.date.localeCompare(b.date));
  const hasJobs = lastBlocked?.jobCount > 0 && ahead.some(({ id }) => id === lastBlocked.id);

  return (
    <>
      <Card>
        <AppText look="label">Date to block</AppText>
        <DateInput label="Date to block" value={date} min={today} onChange={setDate} />
        <FieldProblem text={date < today && 'That date has passed.'} />
        <ActionButton label="Block date" disabled={date < today} busy={isBusy} onPress={block} />
      </Card>
      {hasJobs && (
        <Callout
          role="alert"
          tone="amber"
          text={`You still have ${counted(lastBlocked.jobCount, 'job')} booked on ${longDateText(lastBlocked.date)}. Blocking only stops new requests.`}
        />
      )}
      {ahead.length === 0 ? (
        <BlankSlate
          icon="event-busy"
          title="No blocked dates"
          hint="Nobody can request a date that you block."
        />
      ) : (
        <RowGroup>
          {ahead.map((record) => (
            <BlockedRow key={record.id} {...record} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default BlockedDates;
