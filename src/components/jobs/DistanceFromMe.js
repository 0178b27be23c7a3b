import { useEffect, useState } from 'react';
import { kmBetween } from '#rules/distance.js';
import { ActionButton, FactRow } from '@components/common';
import { mayUseLocation, whereAmI } from '@device/location';
import { reportProblem } from '@device/reportProblem';
import { useTask } from '@hooks/useTask';
import { distanceText } from '@utils/jobWords';

/** Optional: the location permission is asked for only when the cleaner wants the distance. */
const DistanceFromMe = ({ place }) => {
  // Undefined until known, and null when the phone will not say.
  const [here, setHere] = useState();
  const [locate, isBusy] = useTask(
    async () => setHere(await whereAmI()),
    () => setHere(null),
  );

  useEffect(() => {
    mayUseLocation()
      .then(async (isAllowed) => isAllowed && setHere(await whereAmI()))
      .catch(reportProblem);
  }, []);

  if (here)
    return (
      <FactRow icon="near-me">{distanceText(kmBetween(here, place))} from you, in a straight line</FactRow>
    );
  if (here === null)
    return <FactRow icon="near-me-disabled">Location is off, so the distance is not shown.</FactRow>;
  return <ActionButton kind="plain" icon="near-me" label="Show distance" busy={isBusy} onPress={locate} />;
};

export default DistanceFromMe;
