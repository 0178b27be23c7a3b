import { useState } from 'react';
import { CardStack, Loaded, ScreenFrame, SegmentBar } from '@components/containers';
import { BlockedDates, HoursEditor, JobCalendar, SaveHours } from '@components/schedule';
import { useHoursForm } from '@hooks/useHoursForm';
import { useBlockedDatesStore, useHoursStore } from '@stores/schedule';
import { toastDone } from '@utils/toasts';

const SEGMENTS = [
  { key: 'calendar', label: 'Calendar' },
  { key: 'hours', label: 'Hours' },
  { key: 'blocked', label: 'Blocked dates' },
];

const ScheduleScreen = ({ navigation }) => {
  const [segment, setSegment] = useState('calendar');
  // Held here, so that unsaved hours outlast a look at the calendar.
  const hours = useHoursForm(() => toastDone('Hours saved. Jobs that you already have stay.'));
  return (
    <ScreenFrame title="Schedule" footer={hours.isDirty && <SaveHours form={hours} label="Save hours" />}>
      <SegmentBar segments={SEGMENTS} selected={segment} onSelect={setSegment} />
      <CardStack key={segment}>
        {segment === 'calendar' && <JobCalendar onOpenJob={(id) => navigation.navigate('Job', { id })} />}
        {segment === 'hours' && <Loaded store={useHoursStore}>{() => <HoursEditor form={hours} />}</Loaded>}
        {segment === 'blocked' && (
          <Loaded store={useBlockedDatesStore}>{(records) => <BlockedDates records={records} />}</Loaded>
        )}
      </CardStack>
    </ScreenFrame>
  );
};

export default ScheduleScreen;
