import { useState } from 'react';
import { ActionButton, AppText, SubmitButton } from '@components/common';
import { Loaded } from '@components/containers';
import { OFFER_KINDS, OfferList, ProfileFields, SignOutButton } from '@components/profile';
import { HoursEditor, SaveHours } from '@components/schedule';
import { useHoursForm } from '@hooks/useHoursForm';
import { useProfileForm } from '@hooks/useProfileForm';
import { useTask } from '@hooks/useTask';
import { changeProfile, useProfileStore } from '@stores/profile';
import { useHoursStore } from '@stores/schedule';
import StepFrame from './StepFrame';

const LAST_STEP = 3;

const ProfileStep = ({ profile, progress, onNext, frame }) => {
  const form = useProfileForm(profile, { alsoSave: progress, onSaved: onNext });
  return (
    <StepFrame {...frame} title="Your profile" footer={<SubmitButton form={form} label="Next" />}>
      <ProfileFields profile={profile} form={form} />
      <SignOutButton kind="plain" />
    </StepFrame>
  );
};

const ListStep = ({ kind, navigation, progress, onNext, frame }) => {
  const { store: useStore, title, editor } = kind;
  const hasAny = useStore(({ data }) => data?.length > 0);
  const [next, isBusy] = useTask(async () => {
    await changeProfile(progress);
    onNext();
  });
  return (
    <StepFrame
      {...frame}
      title={title}
      footer={<ActionButton label="Next" disabled={!hasAny} busy={isBusy} onPress={next} />}
    >
      <AppText>Add at least one. You can change them later in Profile.</AppText>
      <OfferList kind={kind} onEdit={(record) => navigation.navigate(editor, { record })} />
    </StepFrame>
  );
};

const HoursStep = ({ progress, frame }) => {
  const form = useHoursForm(() => changeProfile({ ...progress, status: 'active' }));
  return (
    <StepFrame
      {...frame}
      title="Availability"
      isDirty={form.isDirty}
      footer={<SaveHours form={form} label="Finish" />}
    >
      <AppText>Turn on the days that you work. Finishing lets customers find you.</AppText>
      <Loaded store={useHoursStore}>{() => <HoursEditor form={form} />}</Loaded>
    </StepFrame>
  );
};

const OnboardingScreen = ({ navigation }) => {
  const profile = useProfileStore((state) => state.data);
  const [step, setStep] = useState(Math.min(profile?.onboardingStep ?? 0, LAST_STEP));
  if (!profile) return null;

  const props = {
    profile,
    navigation,
    progress: { onboardingStep: Math.max(profile.onboardingStep, step + 1) },
    onNext: () => setStep(step + 1),
    frame: { step, onBack: () => setStep(step - 1) },
  };
  if (step === 0) return <ProfileStep {...props} />;
  if (step === LAST_STEP) return <HoursStep {...props} />;
  return <ListStep key={step} kind={step === 1 ? OFFER_KINDS.packages : OFFER_KINDS.areas} {...props} />;
};

export default OnboardingScreen;
