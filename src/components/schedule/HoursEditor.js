import { StyleSheet, View } from 'react-native';
import { END_OF_DAY, RANGES_PER_DAY } from '#rules/scheduleFields.js';
import { ActionButton, AppText, FieldProblem, GlyphButton, RowGroup, Toggle } from '@components/common';
import { TimeInput } from '@components/pickers';
import { gaps } from '@constants/theme';
import { WEEK } from '@utils/dateWords';

const FIRST_RANGE = { startMin: 9 * 60, endMin: 17 * 60 };

const rangeAfter = ({ endMin }) => ({
  startMin: Math.min(endMin + 60, END_OF_DAY - 60),
  endMin: Math.min(endMin + 180, END_OF_DAY),
});

const RangeRow = ({ name, range, onChange, onRemove }) => (
  <View style={styles.range}>
    <View style={styles.time}>
      <TimeInput
        label={`${name} start`}
        value={range.startMin}
        onChange={(startMin) => onChange({ startMin })}
      />
    </View>
    <AppText muted>–</AppText>
    <View style={styles.time}>
      {/* A picker has no 24:00, so midnight as an end is the end of the day. */}
      <TimeInput
        label={`${name} end`}
        value={range.endMin}
        onChange={(endMin) => onChange({ endMin: endMin || END_OF_DAY })}
      />
    </View>
    {onRemove && <GlyphButton icon="close" label={`Remove ${name} range`} onPress={onRemove} />}
  </View>
);

const DayRow = ({ name, weekday, form }) => {
  const { items } = form.values;
  const ranges = items.filter((range) => range.weekday === weekday);
  const setItems = (next) => form.setValue('items', next);
  const add = (range) => setItems([...items, { weekday, ...range }]);
  const drop = (dropped) => setItems(items.filter((range) => !dropped.includes(range)));
  const change = (changed, times) =>
    setItems(items.map((range) => (range === changed ? { ...range, ...times } : range)));

  return (
    <View style={styles.day}>
      <Toggle
        label={name}
        value={ranges.length > 0}
        onChange={(isOn) => (isOn ? add(FIRST_RANGE) : drop(ranges))}
      />
      {ranges.map((range, place) => (
        <View key={place} style={styles.day}>
          <RangeRow
            name={place === 0 ? name : `${name} second`}
            range={range}
            onChange={(times) => change(range, times)}
            onRemove={place > 0 ? () => drop([range]) : undefined}
          />
          <FieldProblem text={form.errors[`items.${items.indexOf(range)}`]} />
        </View>
      ))}
      {ranges.length > 0 && ranges.length < RANGES_PER_DAY && (
        <ActionButton
          kind="plain"
          icon="add"
          label="Add a range"
          aria-label={`Add a range on ${name}`}
          onPress={() => add(rangeAfter(ranges[0]))}
        />
      )}
    </View>
  );
};

const HoursEditor = ({ form }) => (
  <RowGroup>
    {WEEK.map((day) => (
      <DayRow key={day.weekday} {...day} form={form} />
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  day: { gap: gaps.hair },
  range: { flexDirection: 'row', alignItems: 'center', gap: gaps.hair },
  time: { flex: 1 },
});

export default HoursEditor;
