import { EditorFrame } from '@components/containers';
import { ProfileFields } from '@components/profile';
import { useProfileForm } from '@hooks/useProfileForm';
import { useProfileStore } from '@stores/profile';

const ProfileEditor = ({ profile }) => {
  const form = useProfileForm(profile);
  return (
    <EditorFrame title="Edit profile" form={form}>
      <ProfileFields profile={profile} form={form} />
    </EditorFrame>
  );
};

// The profile empties a moment before a sign-out closes this screen.
const ProfileEditorScreen = () => {
  const profile = useProfileStore((state) => state.data);
  return profile && <ProfileEditor profile={profile} />;
};

export default ProfileEditorScreen;
