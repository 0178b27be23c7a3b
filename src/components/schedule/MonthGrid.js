import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { AppText, Card, GlyphButton, Touch } from '@components/common';
import { corners, gaps, palette, targets, tones } from '@constants/theme';
import { counted } from '@utils/counted';
import { longDateText, monthText, WEEK } from '@utils/dateWords';

// The library's own header calls itself a slider, and its days are too small for a thumb.
const MonthHeader = ({ month, addMonth }) => (
  <>
    <View style={styles.row}>
      <GlyphButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
      <AppText role="heading" aria-level={2} look="heading" style={styles.cellText}>
        {monthText(month.toString('yyyy-MM-dd'))}
      </AppText>
      <GlyphButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
    </View>
    <View aria-hidden style={styles.row}>
      {WEEK.map(({ name }) => (
        <AppText key={name} look="caption" muted style={styles.cellText}>
          {name.slice(0, 3)}
        </AppText>
      ))}
    </View>
  </>
);

const DayCell = ({ date, marking, onPress }) => {
  const { jobCount = 0, isBlocked, isChosen, isToday } = marking ?? {};
  const facts = [
    longDateText(date.dateString),
    jobCount > 0 && counted(jobCount, 'job'),
    isBlocked && 'blocked',
  ];
  return (
    <Touch
      aria-label={facts.filter(Boolean).join(', ')}
      style={[styles.day, isBlocked && styles.blocked, isToday && styles.today, isChosen && styles.chosen]}
      onPress={() => onPress(date)}
    >
      <AppText
        maxFontSizeMultiplier={1.3}
        color={isChosen ? palette.onFrame : palette.ink}
        style={isBlocked && styles.struck}
      >
        {date.day}
      </AppText>
      <View style={[styles.dot, jobCount > 0 && styles.booked]} />
    </Touch>
  );
};

const THEME = { calendarBackground: palette.card, weekVerticalMargin: 0 };

/** `marks` holds `{ jobCount, isBlocked, isToday, isChosen }` by date. */
const MonthGrid = ({ today, marks, onChoose }) => (
  <Card style={styles.card}>
    <Calendar
      hideExtraDays
      firstDay={1}
      initialDate={today}
      theme={THEME}
      markedDates={marks}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={({ dateString }) => onChoose(dateString)}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: gaps.hair },
  row: { flexDirection: 'row', alignItems: 'center' },
  cellText: { flex: 1, textAlign: 'center' },
  day: {
    alignSelf: 'stretch',
    height: targets.usual,
    borderRadius: corners.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  blocked: { backgroundColor: tones.grey.tint },
  today: { borderWidth: 1.5, borderColor: palette.frame },
  chosen: { backgroundColor: palette.frame },
  struck: { textDecorationLine: 'line-through' },
  dot: { width: 6, height: 6, borderRadius: corners.pill },
  booked: { backgroundColor: palette.action },
});

export default MonthGrid;
