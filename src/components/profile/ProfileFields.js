import { StyleSheet, View } from 'react-native';
import { LIMITS } from '#rules/limits.js';
import { characterCount } from '#rules/text.js';
import { ActionButton, Card, Field } from '@components/common';
import { gaps } from '@constants/theme';
import { choosePhoto } from '@device/choosePhoto';
import { useTask } from '@hooks/useTask';
import { removePhoto, replacePhoto } from '@stores/profile';
import Avatar from './Avatar';

const ProfileFields = ({ profile, form }) => {
  const [changePhoto, isChanging] = useTask(async () => {
    const image = await choosePhoto();
    if (image) await replacePhoto(image);
  });
  const [dropPhoto, isDropping] = useTask(removePhoto);
  return (
    <Card>
      <View style={styles.photoRow}>
        <Avatar profile={profile} />
        <View style={styles.photoButtons}>
          <ActionButton
            kind="soft"
            label={profile.photoUrl ? 'Change photo' : 'Add photo'}
            busy={isChanging}
            onPress={changePhoto}
          />
          {profile.photoUrl && (
            <ActionButton kind="plainDanger" label="Remove photo" busy={isDropping} onPress={dropPhoto} />
          )}
        </View>
      </View>
      <Field label="Display name" autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
      <Field
        label="Phone"
        hint="Customers never see this."
        inputMode="tel"
        autoComplete="tel"
        {...form.field('phone')}
      />
      <Field
        multiline
        label="Bio"
        hint={`${characterCount(form.values.bio)} of ${LIMITS.bioLength} characters`}
        {...form.field('bio')}
      />
      <Field
        label="Time zone"
        hint="Your hours and blocked dates follow this zone."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: gaps.usual },
  photoButtons: { flex: 1 },
});

export default ProfileFields;
