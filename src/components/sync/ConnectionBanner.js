import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { momentText } from '#rules/time.js';
import { AppText, Glyph, Touch } from '@components/common';
import { gaps, targets, tones } from '@constants/theme';
import { useNow } from '@hooks/useNow';
import { refusedChanges, unsentChanges, useJobsStore } from '@stores/jobs';
import { phone } from '@stores/phone';
import { useSessionStore } from '@stores/session';
import { counted } from '@utils/counted';
import { phoneOffsetMin } from '@utils/timeWords';
import ChangesPanel from './ChangesPanel';

const selectCounts = ({ changes, damagedIds, updatedAt }) => ({
  updatedAt,
  waiting: unsentChanges(changes).length,
  // A tap on its first way to the server is no cause for a banner.
  isDelayed: unsentChanges(changes).some(({ lastProblem }) => lastProblem),
  troubled: refusedChanges(changes).length + damagedIds.length,
});

const Strip = ({ online, updatedAt, waiting, troubled, onPress }) => {
  const now = useNow();
  const { ink, tint } = troubled > 0 ? tones.red : tones.amber;
  const facts = [
    !online && 'Offline',
    troubled > 0 && `${counted(troubled, 'change')} to check`,
    waiting > 0 && `${counted(waiting, 'change')} waiting`,
    !online && updatedAt && `Updated ${momentText(updatedAt, now, phoneOffsetMin(updatedAt))}`,
    !online && phone.clock.looksWrong() && 'This phone’s clock looks wrong',
  ].filter(Boolean);
  return (
    <Touch aria-live="polite" style={[styles.strip, { backgroundColor: tint }]} onPress={onPress}>
      <Glyph name={online ? 'sync-problem' : 'cloud-off'} color={ink} />
      <View style={styles.words}>
        <AppText look="strong" color={ink}>
          {facts[0]}
        </AppText>
        {facts.length > 1 && (
          <AppText look="detail" color={ink}>
            {facts.slice(1).join(' · ')}
          </AppText>
        )}
      </View>
      <Glyph name="chevron-right" color={ink} />
    </Touch>
  );
};

/** Shows while the server is out of reach or a change is held up, and opens the list of changes. */
const ConnectionBanner = () => {
  const online = useSessionStore((state) => state.online || state.phase !== 'signedIn');
  const counts = useJobsStore(useShallow(selectCounts));
  const [isOpen, setOpen] = useState(false);
  const isShown = !online || counts.isDelayed || counts.troubled > 0;
  return (
    <>
      {isShown && <Strip online={online} {...counts} onPress={() => setOpen(true)} />}
      {isOpen && <ChangesPanel onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: targets.usual,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    paddingHorizontal: gaps.usual,
    paddingVertical: gaps.hair,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.tight },
});

export default memo(ConnectionBanner);
