import { profileSchema } from '#rules/profileFields.js';
import { changeProfile } from '@stores/profile';
import { useForm } from './useForm';

/** The profile editor's form. `alsoSave` joins the change; `onSaved` follows it. */
export const useProfileForm = (profile, { alsoSave, onSaved } = {}) => {
  const { displayName, bio, phone, status, onboardingStep } = profile;
  const isUntouched = status === 'onboarding' && onboardingStep === 0;
  const timeZone = isUntouched ? new Intl.DateTimeFormat().resolvedOptions().timeZone : profile.timeZone;
  return useForm({
    initial: { displayName, bio, phone, timeZone },
    schema: profileSchema,
    save: async (fields) => {
      await changeProfile({ ...fields, ...alsoSave });
      onSaved?.();
    },
  });
};
