import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentText, toMs } from '#rules/time.js';
import { FactRow } from '@components/common';
import { corners, gaps, tones } from '@constants/theme';
import { announceOnIos } from '@device/announce';

const LOOKS = {
  waiting: { text: 'Saved on phone · syncing when online', icon: 'smartphone', tone: 'amber' },
  sending: { text: 'Syncing…', icon: 'sync', tone: 'blue' },
  refused: { text: 'Needs attention', icon: 'error-outline', tone: 'red' },
};

const lookOf = ({ syncState, syncedAt, utcOffsetMin }, now) => {
  if (syncState) return LOOKS[syncState];
  return {
    text: `Synced ${momentText(toMs(syncedAt), now, utcOffsetMin)}`,
    icon: 'cloud-done',
    tone: 'green',
  };
};

export const hasSyncLabel = (job) => Boolean(job.syncState ?? job.syncedAt);

/** Where a job's latest tap stands. Each change is announced to screen readers. */
const SyncLabel = ({ job, now }) => {
  const { text, icon, tone } = lookOf(job, now);
  const before = useRef({ id: job.id, text });
  useEffect(() => {
    // Scrolling past a card, or reusing it for another job, is not news.
    if (before.current.id === job.id && before.current.text !== text) announceOnIos(text);
    before.current = { id: job.id, text };
  }, [job.id, text]);

  return (
    <View role="status" aria-live="polite" style={[styles.label, { backgroundColor: tones[tone].tint }]}>
      <FactRow icon={icon} tone={tone}>
        {text}
      </FactRow>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { borderRadius: corners.control, paddingHorizontal: 10, paddingVertical: gaps.tight },
});

export default SyncLabel;
