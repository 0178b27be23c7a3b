import { useEffect, useState } from 'react';
import { useProfileStore } from '@stores/profile';
import { startPhone } from '@stores/phone';
import { useSessionStore } from '@stores/session';

/** Which part of the app to show: `opening`, `locked`, `signedOut`, `onboarding` or `working`. */
export const useStage = () => {
  const phase = useSessionStore((state) => state.phase);
  const status = useProfileStore(({ data }) => data?.status);
  const isCacheRead = useProfileStore((state) => state.isCacheRead);
  const hasFailed = useProfileStore(({ problem }) => problem !== null);
  const [cameThroughSignIn, setCameThroughSignIn] = useState(false);
  if (phase === 'signedOut' && !cameThroughSignIn) setCameThroughSignIn(true);

  useEffect(() => startPhone(), []);
  useEffect(() => {
    if (phase === 'signedIn') useProfileStore.refresh();
  }, [phase]);

  if (phase !== 'signedIn') return phase;
  if (status) return status === 'onboarding' ? 'onboarding' : 'working';
  // Just after sign-in the profile is a moment away. At a launch, jobs never wait for the network.
  if (cameThroughSignIn && !hasFailed) return 'signedOut';
  return isCacheRead ? 'working' : 'opening';
};
