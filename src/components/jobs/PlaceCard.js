import { ActionButton, AppText, ButtonRow, Card, CopyButton, FactRow } from '@components/common';
import { PlaceMap } from '@components/maps';
import { openInMaps } from '@device/otherApps';
import { useTask } from '@hooks/useTask';
import { distanceText } from '@utils/jobWords';
import { toastProblem } from '@utils/toasts';
import { memoOnJob } from './memoOnJob';

const PlaceCard = ({ job }) => {
  const { address, suburb, lat, lng } = job;
  const [showRoute] = useTask(
    () => openInMaps(address),
    () => toastProblem(new Error('No maps app opened. Copy the address instead.')),
  );

  if (!address) {
    return (
      <Card title={suburb}>
        <FactRow icon="near-me">{distanceText(job.distanceKm)} from the centre of your area</FactRow>
        <PlaceMap lat={lat} lng={lng} radiusKm={1} label={`Map of the area in ${suburb}`} />
        <AppText look="detail" muted>
          Approximate location. The address is shown only for jobs that you accept.
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <AppText look="strong" selectable>
        {address}
      </AppText>
      <ButtonRow>
        <CopyButton kind="soft" label="Copy" text={address} doneText="Address copied" />
        <ActionButton kind="soft" icon="directions" label="Open in Maps" onPress={showRoute} />
      </ButtonRow>
      <PlaceMap lat={lat} lng={lng} label={`Map pin in ${suburb}`} />
    </Card>
  );
};

export default memoOnJob(PlaceCard, ['id', 'address']);
