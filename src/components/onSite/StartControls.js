import { startOpensAt } from '#rules/jobStates.js';
import { momentText, SECOND, toMs } from '#rules/time.js';
import { ActionButton, FactRow, FieldProblem } from '@components/common';
import { useNow } from '@hooks/useNow';
import { useTap } from '@hooks/useTap';
import { startJob } from '@stores/jobs';
import { phone } from '@stores/phone';
import { useSessionStore } from '@stores/session';
import { waitText } from '@utils/timeWords';

const StartControls = ({ job }) => {
  const opensAt = startOpensAt(toMs(job.startAt));
  const now = useNow(SECOND, opensAt);
  const online = useSessionStore((state) => state.online);
  const { tap, problem } = useTap(() => startJob(job.id));
  const isOpen = now >= opensAt;
  // The phone may have put its own clock right since the server last corrected it.
  const isShutByCorrection = !isOpen && !online && phone.clock.deviceNow() >= opensAt + SECOND;

  return (
    <>
      {!isOpen && (
        <FactRow icon="lock-clock" look="label">
          Start opens at {momentText(opensAt, now, job.utcOffsetMin)} (in {waitText(opensAt - now)})
        </FactRow>
      )}
      {isShutByCorrection && (
        <ActionButton kind="outline" label="Use this phone's time" onPress={phone.trustPhoneClock} />
      )}
      <FieldProblem text={problem} />
      <ActionButton tall icon="play-arrow" label="Start job" disabled={!isOpen} onPress={tap} />
    </>
  );
};

export default StartControls;
